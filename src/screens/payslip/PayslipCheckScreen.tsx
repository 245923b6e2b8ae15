import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useSaveRecords } from '../../hooks/useSaveRecords';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { EMPTY_PAYSLIP } from '../../payslip/review';
import { deleteLabelMappings, saveLabelMappings } from '../../records/payslipChanges';
import { useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { ActionNotice } from './ActionNotice';
import { PayslipHeader } from './PayslipHeader';
import { SavedComparisons } from './SavedComparisons';
import { type SourceChoice, SourceTiles } from './SourceTiles';
import { useCameraPermission } from './useCameraPermission';

export function PayslipCheckScreen({ navigation, route }: ScreenProps<'PayslipCheck'>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslator();
  const { camera, files } = useServices();
  const { isDenied, requestPermission } = useCameraPermission();
  const { labelMappings } = useAppSelector(selectRecords);
  const saveRecords = useSaveRecords();
  const isOpeningSource = useRef(false);

  async function pickFile(kind: 'pdf' | 'image'): Promise<void> {
    const file = await (kind === 'pdf' ? files.pickDocument('pdf') : files.pickImage());
    if (file !== null) {
      navigation.navigate('PayslipRead', { month, file: { kind, uri: file.uri, size: file.size } });
    }
  }

  async function openCamera(): Promise<void> {
    if (await requestPermission()) {
      navigation.navigate('PayslipCamera', { month });
    } else {
      showToast({ type: 'info', message: t('payslip.start.cameraDeniedTitle') });
    }
  }

  const sourceActions: Record<SourceChoice, () => Promise<void> | void> = {
    pdf: () => pickFile('pdf'),
    library: () => pickFile('image'),
    camera: openCamera,
    manual: () => navigation.navigate('PayslipReview', { month, source: 'manual', payslip: EMPTY_PAYSLIP }),
  };

  async function openSource(choice: SourceChoice): Promise<void> {
    // The system pickers reject a second request while one is open.
    if (isOpeningSource.current) {
      return;
    }
    isOpeningSource.current = true;
    try {
      await sourceActions[choice]();
    } catch {
      showToast({ type: 'error', message: t('payslip.start.openFailed') });
    }
    isOpeningSource.current = false;
  }

  function forgetMappings(): void {
    void saveRecords(deleteLabelMappings(), {
      message: t('payslip.start.mappingsForgotten'),
      undoChange: saveLabelMappings(labelMappings),
    });
  }

  return (
    <Screen header={<PayslipHeader month={month} />}>
      <HeroCard>
        <Text variant="title" color="onPrimary">
          {t('payslip.start.heading')}
        </Text>
        <Text color="onPrimary" maxScale={1.5}>
          {t('payslip.start.intro')}
        </Text>
        <View style={styles.privacy}>
          <Icon name="lock-closed" size={14} color="onPrimary" />
          <Text variant="caption" color="onPrimary" maxScale={1.5} style={styles.privacyText}>
            {t('payslip.start.privacy')}
          </Text>
        </View>
      </HeroCard>
      <SourceTiles onChoose={openSource} />
      {isDenied && (
        <ActionNotice
          icon="camera"
          title={t('payslip.start.cameraDeniedTitle')}
          message={t('payslip.start.cameraDenied')}
          action={{ label: t('payslip.start.openSettings'), onPress: camera.openSettings }}
        />
      )}
      <SavedComparisons />
      {labelMappings.length > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('payslip.start.forgetMappings')}
          onPress={forgetMappings}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  privacyText: { flex: 1 },
});
