import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countRecords, RECORD_COUNT_NAMES } from '../../backup/recordCounts';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { Records } from '../../records/records';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

const MAX_TEXT_SCALE = 1.3;

/** A table of what `records` holds, beside what the phone holds if it has a profile. */
export function BackupContents({ records }: { records: Records }): ReactNode {
  const { t, formatNumber } = useTranslator();
  const currentRecords = useAppSelector(selectRecords);
  const columns = [
    { title: t('backup.restore.inBackup'), counts: countRecords(records), weight: 'semibold' as const },
    ...(currentRecords.profile === null
      ? []
      : [
          {
            title: t('backup.restore.onPhone'),
            counts: countRecords(currentRecords),
            weight: 'regular' as const,
          },
        ]),
  ];

  return (
    <ListCard>
      {columns.length > 1 && (
        <View aria-hidden style={styles.row}>
          {columns.map(({ title }) => (
            <Text
              key={title}
              variant="caption"
              weight="semibold"
              color="secondary"
              maxScale={1}
              style={styles.cell}
            >
              {title}
            </Text>
          ))}
        </View>
      )}
      {RECORD_COUNT_NAMES.map((name) => {
        const label = t(`backup.restore.counts.${name}`);
        const description = columns.map(({ title, counts }) => `${title} ${counts[name]}`).join(', ');
        return (
          <View key={name} accessible role="group" aria-label={`${label}: ${description}`} style={styles.row}>
            <Text maxScale={MAX_TEXT_SCALE} style={styles.label}>
              {label}
            </Text>
            {columns.map(({ title, counts, weight }) => (
              <Text key={title} weight={weight} isNumeric maxScale={MAX_TEXT_SCALE} style={styles.cell}>
                {formatNumber(counts[name])}
              </Text>
            ))}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  cell: { width: 74, textAlign: 'right' },
});
