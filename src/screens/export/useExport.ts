import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createExportFile, type ExportFormat, type ExportPeriod } from '../../export/createExportFile';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';

interface ExportState {
  pendingFormat: ExportFormat | null;
  hasFailed: boolean;
  /** Opens the share sheet, and closes the current route after it. */
  shareExport(format: ExportFormat): Promise<void>;
}

export function useExport(period: ExportPeriod): ExportState {
  const navigation = useNavigation();
  const { exporter } = useServices();
  const playHaptic = useHaptics();
  const context = { translator: useTranslator(), ledger: useLedger(), today: useAppSelector(selectToday) };
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareExport(format: ExportFormat): Promise<void> {
    setPendingFormat(format);
    setHasFailed(false);
    try {
      const { fileName, content } = createExportFile(context, period, format);
      await (format === 'pdf'
        ? exporter.sharePdf(fileName, content)
        : exporter.shareFile(fileName, content, 'text/csv'));
      // The user can dismiss the route while the file is being prepared.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch {
      playHaptic('error');
      setHasFailed(true);
    }
    setPendingFormat(null);
  }

  return { pendingFormat, hasFailed, shareExport };
}
