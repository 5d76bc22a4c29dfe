import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useWizard } from './useWizard';

const STEPS = ['country', 'area', 'category', 'size', 'finish'] as const;
type Step = (typeof STEPS)[number];

export function StepTitle({ step, description }: { step: Step; description?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {t(`wizard.${step}.title`)}
      </Text>
      {description && <Text tone="secondary">{description}</Text>}
    </Column>
  );
}

function StepHeader({ step }: { step: Step }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  return (
    <>
      <Header title={t(useWizard().project ? 'wizard.editTitle' : 'home.newEstimate')}>
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
          {t('wizard.progress', { number: stepIndex + 1, total: STEPS.length })}
        </Text>
      </Header>
      <View style={styles.progress}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.brand : colors.line },
            ]}
          />
        ))}
      </View>
    </>
  );
}

interface ContinueButtonProps {
  nextStep: Step;
  /** Shown instead of continuing, while the step has no answer. */
  missingMessage?: string;
  /** Returns `false` to stay on the step. */
  onValidate?: () => boolean;
}

export function ContinueButton({ nextStep, missingMessage, onValidate }: ContinueButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [hasAttempted, setHasAttempted] = useState(false);

  function continueToNextStep() {
    setHasAttempted(true);
    if (missingMessage || onValidate?.() === false) return;
    Keyboard.dismiss();
    router.navigate(`/wizard/${nextStep}`);
  }

  return (
    <>
      {hasAttempted && missingMessage && <ErrorText message={missingMessage} />}
      <Button label={t('actions.continue')} onPress={continueToNextStep} />
    </>
  );
}

interface WizardStepProps {
  step: Step;
  footer: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

export function WizardStep({ step, ...screenProps }: WizardStepProps) {
  return <Screen header={<StepHeader step={step} />} {...screenProps} />;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 6, marginTop: SPACING.xxs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.full },
});
