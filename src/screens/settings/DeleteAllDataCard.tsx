import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useConfirm } from '../../hooks/useConfirm';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import { deleteAllData } from '../../store/deleteAllData';
import { useAppDispatch } from '../../store/hooks';

export function DeleteAllDataCard(): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const { t } = useTranslator();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deleteAll.confirmTitle'),
      message: t('settings.deleteAll.confirmMessage'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(deleteAllData());
      playHaptic('success');
      showToast({ type: 'success', message: t('settings.deleteAll.done') });
    } catch {
      playHaptic('error');
      showToast({ type: 'error', message: t('settings.deleteAll.failed') });
    }
  }

  return (
    <ListCard hue="red">
      <ListRow
        icon="trash"
        hue="red"
        titleColor="red"
        title={t('settings.deleteAll.title')}
        subtitle={t('settings.deleteAll.subtitle')}
        hasChevron={false}
        onPress={confirmAndDelete}
      />
    </ListCard>
  );
}
