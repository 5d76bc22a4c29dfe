import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, SpreadRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

interface OfferCardProps {
  offer: 'pass' | 'trade';
  isOwned: boolean;
  isRecommended: boolean;
  children: ReactNode;
}

export function OfferCard({ offer, isOwned, isRecommended, children }: OfferCardProps) {
  const { t } = useTranslation();
  return (
    <Card isSelected={isRecommended}>
      <SpreadRow>
        <Text role="heading" variant="heading">
          {t(`upgrade.${offer}.name`)}
        </Text>
        {isOwned ? (
          <Badge tone="green" icon="checkmark-circle" label={t(`upgrade.${offer}.owned`)} />
        ) : (
          <Badge tone={offer === 'pass' ? 'brand' : 'purple'} label={t(`upgrade.${offer}.term`)} />
        )}
      </SpreadRow>
      <Column gap="sm">
        {t(`upgrade.${offer}.benefits`, { returnObjects: true }).map((benefit) => (
          <IconLine key={benefit} icon="checkmark" iconTone="green">
            {benefit}
          </IconLine>
        ))}
        {offer === 'pass' && (
          <IconLine icon="remove" tone="secondary">
            {t('upgrade.pass.exclusion')}
          </IconLine>
        )}
      </Column>
      {children}
    </Card>
  );
}
