import type { ReactNode } from 'react';

import { useTranslator } from '../hooks/useTranslator';
import type { Kurus } from '../payroll/money';
import { Text, type TextColor } from './Text';

/** The separator and two digits. */
const FRACTION_LENGTH = 3;

/** The longest text that the `amount` variant fits in a card on a 320 pt screen. */
const MAX_FULL_SIZE_LENGTH = 11;

interface AmountProps {
  amount: Kurus;
  color?: TextColor;
  /** Uses the smaller size, for an amount that shares its row. */
  isCompact?: boolean;
  /** Prefixes a positive amount with a plus sign. */
  showPlus?: boolean;
  testID?: string;
}

/** A headline amount with smaller kuruş digits. */
export function Amount({ amount, color, isCompact = false, showPlus, testID }: AmountProps): ReactNode {
  const text = useTranslator().formatMoney(amount, { showPlus });
  const isLong = text.length > MAX_FULL_SIZE_LENGTH;
  const isSmall = isCompact || isLong;
  const maxScale = isLong ? 1 : 1.15;
  return (
    <Text
      testID={testID}
      variant={isSmall ? 'largeTitle' : 'amount'}
      color={color}
      maxScale={maxScale}
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text.slice(0, -FRACTION_LENGTH)}
      <Text
        variant={isSmall ? 'headline' : 'title'}
        weight="bold"
        color={color}
        maxScale={maxScale}
        isNumeric
        isNested
      >
        {text.slice(-FRACTION_LENGTH)}
      </Text>
    </Text>
  );
}
