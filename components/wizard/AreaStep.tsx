import { useTranslation } from 'react-i18next';

import { AREA_DRAWINGS } from '@/components/illustrations/drawings';
import { AREA_FACTORS } from '@/domain/estimate';
import { AREA_TYPES } from '@/domain/types';

import { PickerCard } from './PickerCard';
import { useFactorLabel } from './useFactorLabel';
import { useDraftField, useWizard } from './useWizard';
import { ContinueButton, StepTitle, WizardStep } from './WizardStep';

export function AreaStep() {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const areaType = useDraftField('areaType');
  const effect = useFactorLabel(AREA_FACTORS[areaType]);
  return (
    <WizardStep step="area" footer={<ContinueButton nextStep="category" />}>
      <StepTitle step="area" description={t('wizard.area.description')} />
      <PickerCard
        label={t('wizard.area.label')}
        options={AREA_TYPES}
        getOptionLabel={(option) => t(`areaTypes.${option}`)}
        value={areaType}
        onChange={(option) => draftStore.setState({ areaType: option })}
        drawing={AREA_DRAWINGS[areaType]}
        description={t(`wizard.area.options.${areaType}`)}
        effect={effect}
      />
    </WizardStep>
  );
}
