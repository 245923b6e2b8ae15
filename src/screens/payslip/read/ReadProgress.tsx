import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { useTranslator } from '../../../hooks/useTranslator';
import type { PayslipReadProgress } from '../../../services/payslipFile/readPayslipFile';
import { useTheme } from '../../../theme/theme';

const INITIAL_PROGRESS: PayslipReadProgress = { stage: 'reading', pageIndex: 0, pageCount: 1 };

interface ReadProgressProps {
  progress?: PayslipReadProgress;
  onCancel: () => void;
}

export function ReadProgress({ progress = INITIAL_PROGRESS, onCancel }: ReadProgressProps): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { stage, pageIndex, pageCount } = progress;
  const title = t(`payslip.read.${stage}`);
  const hasSeveralPages = pageCount > 1;
  const pageText = t('payslip.read.page', { number: pageIndex + 1, total: pageCount });
  return (
    <EmptyState icon="scan" title={title} message={hasSeveralPages ? pageText : t('payslip.read.onDevice')}>
      {hasSeveralPages ? (
        <ProgressBar color="indigo" label={title} progress={(pageIndex + 1) / (pageCount + 1)} />
      ) : (
        <ActivityIndicator accessibilityLabel={title} color={colors.indigo.text} />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
