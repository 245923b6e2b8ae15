import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { DayStatusPicker } from '../../components/DayStatusPicker';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet, type SheetTitles } from '../../components/Sheet';
import { createDecimalField, createOptionalField } from '../../forms/fields';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { getDefaultOvertimeType } from '../../payroll/attendance';
import type { DateKey } from '../../payroll/dates';
import { DAY_STATUSES, type DayEntry } from '../../payroll/types';
import { deleteDay, saveDay } from '../../records/dayChanges';
import { LIMITS } from '../../records/fieldSchemas';
import { useAppStore } from '../../store/hooks';
import { selectLedger } from '../../store/selectors';
import { type DayDraft, toDayEntry } from './dayDraft';
import { DayEffectRow } from './DayEffectRow';
import { DayFormFooter } from './DayFormFooter';
import { OvertimeCard } from './OvertimeCard';
import { useSaveAndCloseSheet } from './useSaveAndCloseSheet';

interface DayFormProps {
  date: DateKey;
  titles: SheetTitles;
  savedEntry: DayEntry | undefined;
  /** Replaces the values of `savedEntry`. */
  initialDraft?: DayDraft;
}

export function DayForm({ date, titles, savedEntry, initialDraft }: DayFormProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'DayEntry'>['navigation']>();
  const translator = useTranslator();
  const { t, formatNumber, formatDayAndMonth } = translator;
  const store = useAppStore();
  // Only this form's own save can change the records while it is open, and that closes it.
  const [ledger] = useState(() => selectLedger(store.getState()));
  const { records, tables } = ledger;
  const [draft, setDraft] = useState<DayDraft>(
    () =>
      initialDraft ?? {
        status: savedEntry?.status ?? 'worked',
        hoursText: formatNumber(savedEntry?.otHours ?? 0),
        otType: savedEntry?.otType ?? getDefaultOvertimeType(records.profile, tables, date),
        note: savedEntry?.note ?? '',
      },
  );
  const [saveError, setSaveError] = useState<string>();
  const saveAndClose = useSaveAndCloseSheet(date, draft, draft.note !== (savedEntry?.note ?? ''));

  const hoursField = useMemo(
    () => createOptionalField(createDecimalField(translator, LIMITS.hours)),
    [translator],
  );
  const parsedHours = hoursField.safeParse(draft.hoursText);
  const hours = parsedHours.data ?? 0;
  const { status } = draft;
  const hoursError = status === 'worked' ? parsedHours.error?.issues[0]?.message : undefined;
  const entry = toDayEntry(date, draft, hours);
  const updateDraft = (fields: Partial<DayDraft>): void => setDraft((current) => ({ ...current, ...fields }));

  function deleteEntry(deletedEntry: DayEntry): void {
    const message = t('dayEntry.deleted', { date: formatDayAndMonth(date) });
    void saveAndClose(deleteDay(date), { message, undoChange: saveDay(deletedEntry), onError: setSaveError });
  }

  return (
    <Sheet
      {...titles}
      actions={
        savedEntry && (
          <IconButton
            icon="trash-outline"
            hue="red"
            label={t('dayEntry.delete')}
            onPress={() => deleteEntry(savedEntry)}
          />
        )
      }
    >
      <DayStatusPicker
        statuses={DAY_STATUSES}
        value={status}
        onChange={(newStatus) => updateDraft({ status: newStatus })}
      />
      {status === 'worked' ? (
        <OvertimeCard
          draft={draft}
          hours={hours}
          error={hoursError}
          rules={records.profile}
          onChange={updateDraft}
        />
      ) : (
        <Button
          variant="tinted"
          icon="calendar-outline"
          isCompact
          label={t('dayEntry.markRange')}
          onPress={() => navigation.replace('DateRange', { firstDate: date, status })}
        />
      )}
      {hoursError === undefined && <DayEffectRow ledger={ledger} entry={entry} />}
      {saveError !== undefined && <Notice hue="red" message={saveError} />}
      <DayFormFooter
        note={draft.note}
        onChangeNote={(note) => updateDraft({ note })}
        canSave={hoursError === undefined}
        onSave={() => saveAndClose(saveDay(entry), { onError: setSaveError })}
      />
    </Sheet>
  );
}
