import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanNotice } from '@/components/access/PlanNotice';
import { useOpenFeature } from '@/components/access/useOpenFeature';
import { HeroCard } from '@/components/project/HeroCard';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { Card, GroupedCard } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/Field';
import { Column, SpreadRow } from '@/components/ui/layout';
import { MoneyRow } from '@/components/ui/MoneyRow';
import { Notice } from '@/components/ui/Notice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/theme';
import { calculateClientTotals, MARKUP_LIMITS, MARKUP_STEP } from '@/domain/markup';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTheme } from '@/hooks/useTheme';

import { useMarkupEditor } from './useMarkupEditor';

function MarkupEditor({ project, isEditable }: ProjectProps & { isEditable: boolean }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatPercent } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const { markupPct, sliderProps, fieldProps } = useMarkupEditor(project);
  const totals = calculateClientTotals(project.snapshot, markupPct);
  const percent = formatPercent(markupPct / 100);

  return (
    <>
      <HeroCard
        label={t('markup.clientTotal')}
        amount={formatAmount(totals.clientTotal)}
        caption={t('markup.caption', { percent })}
        category={project.category}
      />
      <Card>
        <NumberField
          label={t('markup.field')}
          suffix="%"
          readOnly={!isEditable}
          selectTextOnFocus
          {...fieldProps}
        />
        {isEditable && (
          <Column gap="xxs">
            <Slider
              // The native slider does not translate `aria-` props.
              accessibilityLabel={t('markup.slider')}
              accessibilityValue={{ text: percent }}
              aria-valuemin={MARKUP_LIMITS.min}
              aria-valuemax={MARKUP_LIMITS.max}
              aria-valuenow={Math.round(markupPct)}
              aria-valuetext={percent}
              minimumValue={MARKUP_LIMITS.min}
              maximumValue={MARKUP_LIMITS.max}
              step={MARKUP_STEP}
              tapToSeek
              minimumTrackTintColor={tones.brand.solid}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={tones.brand.solid}
              style={styles.slider}
              {...sliderProps}
            />
            <SpreadRow aria-hidden>
              {Object.values(MARKUP_LIMITS).map((limit) => (
                <Text key={limit} variant="caption" tone="secondary">
                  {formatPercent(limit / 100)}
                </Text>
              ))}
            </SpreadRow>
          </Column>
        )}
      </Card>
      <GroupedCard>
        <MoneyRow
          label={t('markup.cost')}
          detail={t('markup.costDetail', {
            midpoint: formatAmount(project.snapshot.mid),
            contingency: formatAmount(totals.contingency),
          })}
          value={formatAmount(totals.cost)}
        />
        <MoneyRow label={t('markup.amount')} value={formatAmount(totals.markupAmount)} />
        <MoneyRow
          isTotal
          label={t('markup.clientTotal')}
          value={formatAmount(totals.clientTotal)}
        />
        <MoneyRow
          label={t('markup.margin')}
          detail={t('markup.marginDetail')}
          value={formatPercent(totals.marginRate)}
        />
      </GroupedCard>
    </>
  );
}

export function MarkupScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const openFeature = useOpenFeature(project.id);
  const isEditable = useAccess().tradeTools === 'editable';
  const isOwnRate = project.priceBasis?.type === 'customRate';
  return (
    <Screen
      header={<Header title={t('features.markup.title')} />}
      footer={
        isEditable && <Button label={t('markup.preview')} onPress={() => openFeature('report')} />
      }
    >
      {!isEditable && <PlanNotice />}
      <MarkupEditor project={project} isEditable={isEditable} />
      <Notice message={t(isOwnRate ? 'markup.ownRateNote' : 'markup.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget },
});
