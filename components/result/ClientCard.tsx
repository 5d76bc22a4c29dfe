import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';

/** Shown on every plan, so that the details stay readable after a subscription ends. */
export function ClientCard({ project: { clientName, siteAddress } }: ProjectProps) {
  const { t } = useTranslation();
  if (clientName === '' && siteAddress === '') return null;
  return (
    <Card role="group" aria-label={t('reportPreview.clientDetails')}>
      {clientName !== '' && <IconLine icon="person-outline">{clientName}</IconLine>}
      {siteAddress !== '' && <IconLine icon="location-outline">{siteAddress}</IconLine>}
    </Card>
  );
}
