import type { IconName } from '../../components/Icon';
import type { Verdict } from '../../payslip/comparison';
import type { Hue } from '../../theme/tokens';

export const VERDICT_APPEARANCE: Record<Verdict['kind'], { icon: IconName; hue: Hue }> = {
  matches: { icon: 'checkmark-circle', hue: 'green' },
  linesDiffer: { icon: 'swap-horizontal', hue: 'orange' },
  short: { icon: 'alert-circle', hue: 'red' },
  over: { icon: 'arrow-up-circle', hue: 'blue' },
};
