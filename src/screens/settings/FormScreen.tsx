import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../../components/ScreenHeader';
import { useTranslator } from '../../hooks/useTranslator';

interface FormScreenProps extends Pick<ScreenHeaderProps, 'title' | 'actions'> {
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({ onSave, children, ...headerProps }: FormScreenProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen
      isForm
      header={<ScreenHeader {...headerProps} />}
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
