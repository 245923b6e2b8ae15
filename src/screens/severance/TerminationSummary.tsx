import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { Termination } from '../../payroll/termination';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

const NO_VALUE = '—';

function SummaryPart({ label, value = NO_VALUE }: { label: string; value: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.part}>
      <Text variant="caption" color="onPrimary" maxScale={1.5}>
        {label}
      </Text>
      <Text weight="semibold" color="onPrimary" maxScale={1.5} isNumeric>
        {value}
      </Text>
    </View>
  );
}

/** Keeps its layout while `termination` is undefined, so that the field being edited does not move. */
export function TerminationSummary({ termination }: { termination: Termination | undefined }): ReactNode {
  const { t, formatMoney } = useTranslator();
  const styles = useStyles();
  const describeSeverance = ({ severance }: Termination): string =>
    severance.isEligible ? formatMoney(severance.net) : t('severance.notEligible');
  return (
    <HeroCard>
      <View style={styles.heading}>
        <Text color="onPrimary" maxScale={1.5}>
          {t('severance.total')}
        </Text>
        {termination?.severance.isMinimum && (
          <Badge icon="arrow-up" label={t('severance.atLeast')} color="onPrimary" />
        )}
      </View>
      <View aria-live="polite" style={styles.total}>
        {termination ? (
          <Amount testID="termination-total" amount={termination.totalNet} color="onPrimary" />
        ) : (
          <Text weight="semibold" color="onPrimary" maxScale={1.3}>
            {t('severance.fixFields')}
          </Text>
        )}
      </View>
      <View style={styles.parts}>
        <SummaryPart
          label={t('severance.severanceShort')}
          value={termination && describeSeverance(termination)}
        />
        <SummaryPart
          label={t('severance.noticeShort')}
          value={termination && formatMoney(termination.notice.net)}
        />
      </View>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  heading: { minHeight: 24, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { minHeight: 42, justifyContent: 'center' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.xs },
  part: {
    flexGrow: 1,
    minWidth: hasLargeText ? '100%' : '45%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.heroOverlay,
  },
}));
