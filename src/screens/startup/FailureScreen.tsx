import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';

interface FailureScreenProps {
  failure: 'database' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen>
      <EmptyState
        icon="warning"
        hue="orange"
        title={t(`common.startup.${failure}Title`)}
        message={t(`common.startup.${failure}Message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
