import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Badge } from '@/components/ui/Badge';
import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { isOutsideLocalRange, type LocalRange } from '@/domain/priceSource';
import { getMarket } from '@/domain/referenceData';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTheme } from '@/hooks/useTheme';

import { useChangePriceBasis } from './useChangePriceBasis';

export function LocalPriceCard({ project, range }: ProjectProps & { range: LocalRange }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatRange } = useMoneyFormatter(project);
  const { runAction } = useAction();
  const changePriceBasis = useChangePriceBasis(project);
  const { mid } = project.snapshot;
  const isOutside = isOutsideLocalRange(mid, range);
  const direction = mid > range.high ? 'above' : 'below';
  const LocalPricesButton = isOutside ? Button : TextButton;

  return (
    <Card style={isOutside && { borderColor: tones.amber.solid }}>
      <Badge
        tone={isOutside ? 'amber' : 'green'}
        icon={isOutside ? 'warning' : 'checkmark-circle'}
        label={t(`localPrices.position.${isOutside ? direction : 'within'}`)}
      />
      <Column accessible gap="xxs">
        <Text tone="secondary">{t('localPrices.title')}</Text>
        <Text variant="heading" isTabular>
          {formatRange(range)}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('localPrices.sources', {
            country: getMarket(project.countryCode).name,
            count: range.sourceCount,
            year: range.dataYear,
          })}
        </Text>
      </Column>
      {project.priceBasis?.type !== 'localPrices' && (
        <LocalPricesButton
          label={t('localPrices.use')}
          onPress={() => runAction(() => changePriceBasis({ type: 'localPrices' }))}
        />
      )}
    </Card>
  );
}
