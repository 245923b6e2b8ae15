import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import type { SaveRecords } from '../../hooks/useSaveRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { DateKey } from '../../payroll/dates';
import type { DayDraft } from './dayDraft';

/**
 * `useSaveAndClose` for the day sheet. Android hides a sheet that is swiped down even when its removal is
 * prevented, and the hidden sheet then blocks every touch (react-native-screens issue 4331). If the user keeps
 * editing, a new sheet with the same draft replaces it.
 */
export function useSaveAndCloseSheet(date: DateKey, draft: DayDraft, hasUnsavedText: boolean): SaveRecords {
  const navigation = useNavigation<ScreenProps<'DayEntry'>['navigation']>();
  const [keptDraft, setKeptDraft] = useState<DayDraft>();

  const saveAndClose = useSaveAndClose(hasUnsavedText && keptDraft === undefined, (preventedAction) => {
    // A native dismissal dispatches POP. The close button and the back button dispatch GO_BACK.
    if (Platform.OS === 'android' && preventedAction.type === 'POP') {
      setKeptDraft(draft);
    }
  });

  useEffect(() => {
    if (keptDraft !== undefined) {
      navigation.replace('DayEntry', { date, draft: keptDraft });
    }
  }, [date, keptDraft, navigation]);

  return saveAndClose;
}
