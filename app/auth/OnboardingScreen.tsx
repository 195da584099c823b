import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { OnboardingHeader } from '@/components/auth/OnboardingHeader';
import { PhotoAccessStep } from '@/components/auth/PhotoAccessStep';
import { SwitchAccountPrompt } from '@/components/auth/SwitchAccountPrompt';
import { TrainingFields } from '@/components/auth/TrainingFields';
import { FormHeading } from '@/components/forms/FormHeading';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useProfileForm } from '@/src/hooks/auth/useProfileForm';
import { useAccountServices } from '@/src/hooks/useServices';

const STEPS = ['name', 'training', 'photos'] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { profile } = useAccountServices();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'name';
  const { control, handleSubmit } = useProfileForm({
    displayName: '',
    styles: [],
    goals: '',
    units: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
  });

  function submitStep(): void {
    const showNextStep = (): void => setStepIndex(stepIndex + 1);
    void handleSubmit(showNextStep, (errors) => {
      // An error in the goal must not block the earlier step, where it is not visible.
      if (step === 'name' && !errors.displayName) showNextStep();
    })();
  }

  function finishOnboarding(): void {
    void handleSubmit((values) => profile.updateProfile(values))();
  }

  const header = (
    <OnboardingHeader
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onBack={() => setStepIndex(stepIndex - 1)}
    />
  );
  if (step === 'photos') return <PhotoAccessStep header={header} onFinish={finishOnboarding} />;
  return (
    <FormScreen
      key={step}
      header={header}
      footer={<Button label={t('common:continue')} onPress={submitStep} />}
    >
      <FormHeading
        title={t(`onboarding.${step}.title`)}
        message={t(`onboarding.${step}.message`)}
      />
      {step === 'name' ? (
        <>
          <DisplayNameField control={control} autoFocus onSubmitEditing={submitStep} />
          <SwitchAccountPrompt />
        </>
      ) : (
        <TrainingFields control={control} isStylesLabelHidden />
      )}
    </FormScreen>
  );
}
