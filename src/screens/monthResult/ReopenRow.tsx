import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSaveRecords } from '../../hooks/useSaveRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import { reopenMonth } from '../../records/monthChanges';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Reopen is away from the footer, so that a double tap on Finish cannot undo the close. */
export function ReopenRow({ month }: { month: MonthKey }): ReactNode {
  const { t, formatMonth } = useTranslator();
  const { hasLargeText } = useTheme();
  const saveRecords = useSaveRecords();
  const message = t('monthResult.reopened', { month: formatMonth(month) });
  const reopenButton = (
    <Button
      variant="tinted"
      isCompact
      label={t('monthResult.reopen')}
      onPress={() => saveRecords(reopenMonth(month), { message })}
    />
  );
  return (
    <ListCard>
      <View>
        <ListRow
          title={t('monthResult.closedTitle')}
          subtitle={t('monthResult.closedHint')}
          trailing={!hasLargeText && reopenButton}
        />
        {hasLargeText && <View style={styles.stackedButton}>{reopenButton}</View>}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginBottom: SPACING.md },
});
