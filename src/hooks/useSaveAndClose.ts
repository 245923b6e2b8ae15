import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type KeepEditingListener, useDiscardGuard } from './useDiscardGuard';
import { type SaveRecords, useSaveRecords } from './useSaveRecords';

/**
 * For a form screen. Returns a function that saves a change and then goes back. While `hasUnsavedText` is
 * true, leaving in any other way asks first.
 */
export function useSaveAndClose(hasUnsavedText: boolean, onKeepEditing?: KeepEditingListener): SaveRecords {
  const navigation = useNavigation();
  const saveRecords = useSaveRecords();
  const [isSaved, setIsSaved] = useState(false);

  useDiscardGuard(hasUnsavedText && !isSaved, onKeepEditing);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return async (change, options) => {
    const isChangeSaved = await saveRecords(change, { ...options, isFinal: true });
    if (isChangeSaved && hasUnsavedText) {
      // The guard is released by a render, after which the effect above goes back.
      setIsSaved(true);
    } else if (isChangeSaved && navigation.isFocused()) {
      navigation.goBack();
    }
    return isChangeSaved;
  };
}
