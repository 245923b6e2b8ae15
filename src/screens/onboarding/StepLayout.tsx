import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { STEP_NAMES, type StepName } from './steps';

interface StepLayoutProps {
  step: StepName;
  title: string;
  description: string;
  onContinue: () => void;
  children: ReactNode;
}

export function StepLayout({ step, title, description, onContinue, children }: StepLayoutProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const stepNumber = STEP_NAMES.indexOf(step) + 1;
  const isLastStep = stepNumber === STEP_NAMES.length;

  const progressDots = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { stepNumber, stepCount: STEP_NAMES.length })}
      style={styles.dots}
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          style={[styles.dot, index < stepNumber && styles.reachedDot, name === step && styles.currentDot]}
        />
      ))}
    </View>
  );

  function handleContinue(): void {
    Keyboard.dismiss();
    onContinue();
  }

  return (
    <Screen
      isForm
      header={<ScreenHeader title={title} actions={progressDots} />}
      footer={
        <Button label={t(isLastStep ? 'onboarding.finish' : 'common.continue')} onPress={handleContinue} />
      }
    >
      <Text color="secondary" style={styles.description}>
        {description}
      </Text>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.gray.bright, opacity: 0.4 },
  reachedDot: { backgroundColor: colors.blue.text, opacity: 1 },
  currentDot: { width: 22 },
  description: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
