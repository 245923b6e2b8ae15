import { useHaptics } from '../hooks/useHaptics';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value, Option extends ChoiceOption<Value> = ChoiceOption<Value>> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioProps {
  role: 'radio';
  'aria-checked': boolean;
  onPress: () => void;
}

/** Returns a function that gives the role, state and handler of one option's `Touchable`. */
export function useRadioProps<Value>({
  value,
  onChange,
}: Pick<ChoiceProps<Value>, 'value' | 'onChange'>): (option: ChoiceOption<Value>) => RadioProps {
  const playHaptic = useHaptics();
  return (option) => ({
    role: 'radio',
    'aria-checked': option.value === value,
    onPress() {
      playHaptic('selection');
      onChange(option.value);
    },
  });
}
