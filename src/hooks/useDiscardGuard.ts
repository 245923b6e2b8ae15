import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from './useConfirm';
import { useTranslator } from './useTranslator';

/** Receives the action that would have removed the screen. */
export type KeepEditingListener = (action: NavigationAction) => void;

/** Asks before the screen is left while `hasUnsavedText` is true. */
export function useDiscardGuard(hasUnsavedText: boolean, onKeepEditing?: KeepEditingListener): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslator();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    } else {
      onKeepEditing?.(data.action);
    }
  });
}
