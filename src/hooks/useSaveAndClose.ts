import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirm } from './useConfirm';
import { type SaveRecords, useSaveRecords } from './useSaveRecords';
import { useTranslator } from './useTranslator';

/**
 * For a form screen. Returns a function that saves a change and then goes back. While `hasUnsavedText` is
 * true, leaving in any other way asks first.
 */
export function useSaveAndClose(hasUnsavedText: boolean): SaveRecords {
  const navigation = useNavigation();
  const saveRecords = useSaveRecords();
  const confirm = useConfirm();
  const { t } = useTranslator();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasUnsavedText && !isSaved, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return async (change, options) => {
    const isChangeSaved = await saveRecords(change, { ...options, isFinal: true });
    if (isChangeSaved) {
      setIsSaved(true);
    }
    return isChangeSaved;
  };
}
