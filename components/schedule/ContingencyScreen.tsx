import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/project/HeroCard';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card, GroupedCard, SectionTitle } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { MoneyRow } from '@/components/ui/MoneyRow';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { calculateBudget, calculateContingency, isStructuralCategory } from '@/domain/estimate';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

const TIPS = ['separate', 'writing', 'upgrades'] as const;

export function ContingencyScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormatter(project);
  const { snapshot, category } = project;
  const contingency = calculateContingency(snapshot);
  const percent = useFormatters().formatPercent(snapshot.contingencyPct / 100);

  return (
    <Screen header={<Header title={t('features.contingency.title')} />}>
      <HeroCard
        label={t('contingency.recommended')}
        amount={formatAmount(contingency)}
        caption={t('contingency.caption', { percent })}
        category={category}
      />
      <GroupedCard>
        <MoneyRow label={t('result.midpoint')} value={formatAmount(snapshot.mid)} />
        <MoneyRow
          label={t('schedule.contingency', { percent })}
          value={formatAmount(contingency)}
        />
        <MoneyRow
          isTotal
          label={t('contingency.setAside')}
          value={formatAmount(calculateBudget(snapshot))}
        />
      </GroupedCard>
      <SectionTitle>{t('contingency.why', { percent })}</SectionTitle>
      <Card>
        <Text>
          {t(`contingency.reasons.${isStructuralCategory(category) ? 'structural' : 'other'}`)}
        </Text>
      </Card>
      <SectionTitle>{t('contingency.tipsTitle')}</SectionTitle>
      <Card>
        {TIPS.map((tip) => (
          <IconLine key={tip} icon="checkmark" iconTone="green">
            {t(`contingency.tips.${tip}`)}
          </IconLine>
        ))}
      </Card>
    </Screen>
  );
}
