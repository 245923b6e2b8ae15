import type { ConfirmationRequest } from '../services/dialogs/dialogs';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

type ConfirmOptions = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationRequest>;

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslator();
  return (options) => dialogs.confirm({ cancelLabel: t('common.cancel'), isDestructive: false, ...options });
}
