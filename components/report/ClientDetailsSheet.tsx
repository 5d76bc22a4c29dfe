import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { TextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { TEXT_RULES } from '@/domain/validation';
import { useStores } from '@/hooks/useApp';
import { submitFields, useTextField } from '@/hooks/useField';

export function ClientDetailsSheet({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const clientName = useTextField(project.clientName, TEXT_RULES.clientName);
  const siteAddress = useTextField(project.siteAddress, TEXT_RULES.address);

  return (
    <FormSheet
      title={t('reportPreview.clientDetails')}
      isDirty={clientName.isDirty || siteAddress.isDirty}
      onSubmit={() => {
        const details = submitFields({ clientName, siteAddress });
        return details && projectStore.setClientDetails(project.id, details);
      }}
    >
      <TextField
        isOptional
        label={t('reportPreview.clientName')}
        autoCapitalize="words"
        {...clientName.inputProps}
      />
      <TextField
        isOptional
        multiline
        label={t('reportPreview.siteAddress')}
        autoCapitalize="words"
        {...siteAddress.inputProps}
      />
    </FormSheet>
  );
}
