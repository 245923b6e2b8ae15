import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TextInput } from '../../components/TextInput';
import { useTranslator } from '../../hooks/useTranslator';
import { MAX_NOTE_LENGTH } from '../../records/fieldSchemas';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Below this window height, the sheet fits only if the note and the button share a row. */
const MIN_HEIGHT_FOR_TWO_ROWS = 640;

interface DayFormFooterProps {
  note: string;
  onChangeNote: (note: string) => void;
  canSave: boolean;
  onSave: () => void;
}

export function DayFormFooter({ note, onChangeNote, canSave, onSave }: DayFormFooterProps): ReactNode {
  const { t } = useTranslator();
  const { hasLargeText } = useTheme();
  const isOneRow = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_ROWS && !hasLargeText;
  return (
    <View style={[styles.footer, isOneRow && styles.row]}>
      <Card style={[styles.note, isOneRow && styles.noteInRow]}>
        <Icon name="create-outline" />
        <TextInput
          aria-label={t('dayEntry.note')}
          variant="body"
          placeholder={t('dayEntry.notePlaceholder')}
          value={note}
          onChangeText={onChangeNote}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
      </Card>
      <Button
        label={t('common.save')}
        isDisabled={!canSave}
        onPress={onSave}
        style={isOneRow && styles.buttonInRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
  row: { flexDirection: 'row' },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 2 },
  noteInRow: { flex: 1 },
  buttonInRow: { minWidth: 112 },
});
