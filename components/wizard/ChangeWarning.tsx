import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getMarket } from '@/domain/referenceData';

import { useDraftField, useWizard } from './useWizard';

/** Says what a new country or category does to the saved quotes and the price basis. */
export function ChangeWarning({ field }: { field: 'countryCode' | 'category' }) {
  const { t } = useTranslation();
  const { project } = useWizard();
  const value = useDraftField(field);
  if (!project || value === null || value === project[field]) return null;

  const { length: count } = project.quotes.filter((quote) =>
    field === 'category' ? quote.category !== value : quote.currency !== getMarket(value).currency,
  );
  const sentences = [
    count > 0 && t(`wizard.warnings.${field}`, { count }),
    project.priceBasis && t('wizard.warnings.priceBasis'),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Notice isAlert tone="amber" icon="warning" message={sentences.join(' ')} />;
}
