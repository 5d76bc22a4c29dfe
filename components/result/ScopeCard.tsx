import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card, Divider } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { getTaxBasis } from '@/domain/priceSource';
import { getCategoryText } from '@/domain/referenceData';

const SCOPE_LISTS = [
  { name: 'included', icon: 'checkmark', iconTone: 'green' },
  { name: 'excluded', icon: 'close', iconTone: 'neutral' },
] as const;

export function ScopeCard({ project }: ProjectProps) {
  const { t } = useTranslation();
  const scope = getCategoryText(project.category, project.countryCode);
  return (
    <Card>
      {SCOPE_LISTS.map(({ name, icon, iconTone }) => (
        <Column key={name} gap="sm">
          <Text role="heading" variant="label">
            {t(`result.${name}`)}
          </Text>
          {scope[name].map((item) => (
            <IconLine key={item} icon={icon} iconTone={iconTone}>
              {item}
            </IconLine>
          ))}
        </Column>
      ))}
      <Divider />
      <Text variant="caption" tone="secondary">
        {t(`taxBasis.${getTaxBasis(project)}`)} {t('feesExcluded')}
      </Text>
    </Card>
  );
}
