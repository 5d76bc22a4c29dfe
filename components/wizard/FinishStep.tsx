import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FINISH_DRAWINGS } from '@/components/illustrations/drawings';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { showToast } from '@/components/ui/toast';
import { useSubmitAction } from '@/components/ui/useAction';
import { FINISH_FACTORS } from '@/domain/estimate';
import { resolvePriceBasis, type ProjectInput } from '@/domain/project';
import { FINISHES } from '@/domain/types';
import { TEXT_RULES, validateText } from '@/domain/validation';
import { useStores } from '@/hooks/useApp';
import { submitFields, useFieldValidation } from '@/hooks/useField';
import { playSuccessHaptic } from '@/services/haptics';

import { PickerCard } from './PickerCard';
import { useFactorLabel } from './useFactorLabel';
import { useDraftField, useSizeResult, useWizard } from './useWizard';
import { StepTitle, WizardStep } from './WizardStep';

function FinishForm(inputs: Pick<ProjectInput, 'countryCode' | 'category' | 'size'>) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { draftStore, project, showResult } = useWizard();
  const [isSaved, setIsSaved] = useState(false);
  const finish = useDraftField('finish');
  const effect = useFactorLabel(FINISH_FACTORS[finish]);
  const nameText = useDraftField('name') ?? t(`categories.${inputs.category}`);
  const name = useFieldValidation(
    validateText(nameText, TEXT_RULES.projectName),
    t('wizard.finish.nameEmpty'),
  );

  async function saveProject(input: ProjectInput): Promise<string> {
    if (!project) return projectStore.addProject(input);
    await projectStore.editProject(project.id, input);
    if (project.priceBasis && !resolvePriceBasis(project, input)) showToast(t('priceBasis.reset'));
    return project.id;
  }

  const { submit, isBusy } = useSubmitAction(async () => {
    const values = submitFields({ name });
    if (!values) return;
    const { areaType, unit } = draftStore.getState();
    const projectId = await saveProject({ ...inputs, ...values, areaType, unit, finish });
    // The button stays on screen during the transition, where a second tap must not save again.
    setIsSaved(true);
    playSuccessHaptic();
    Keyboard.dismiss();
    showResult(projectId);
  });

  return (
    <WizardStep
      step="finish"
      footer={
        <>
          <TextField
            label={t('wizard.finish.name')}
            selectTextOnFocus
            value={nameText}
            onChangeText={(text) => draftStore.setState({ name: text })}
            {...name.errorProps}
          />
          <Button
            label={t(project ? 'wizard.finish.saveChanges' : 'wizard.finish.save')}
            isBusy={isBusy || isSaved}
            onPress={submit}
          />
        </>
      }
    >
      <StepTitle step="finish" />
      <PickerCard
        label={t('wizard.finish.label')}
        options={FINISHES}
        getOptionLabel={(option) => t(`finishes.${option}`)}
        value={finish}
        onChange={(option) => draftStore.setState({ finish: option })}
        drawing={FINISH_DRAWINGS[finish]}
        description={t(`wizard.finish.options.${finish}`)}
        effect={effect}
      />
    </WizardStep>
  );
}

export function FinishStep() {
  const countryCode = useDraftField('countryCode');
  const category = useDraftField('category');
  const size = useSizeResult().value;
  if (!countryCode || !category || size === undefined) return <Redirect href="/wizard/country" />;
  return <FinishForm countryCode={countryCode} category={category} size={size} />;
}
