import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HERO_PADDING, HeroCard, HeroText } from '@/components/project/HeroCard';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Column, SpreadRow } from '@/components/ui/layout';
import { BRAND_COLORS } from '@/constants/theme';
import { RANGE_FACTORS } from '@/domain/estimate';
import { useFormatters } from '@/hooks/useApp';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { getFlagEmoji } from '@/i18n/formatters';

const MIDPOINT_POSITION = (1 - RANGE_FACTORS.low) / (RANGE_FACTORS.high - RANGE_FACTORS.low);

function RangeBar() {
  const gradientId = useId();
  const width = useContentWidth() - 2 * HERO_PADDING;
  return (
    <Svg width={width} height={24}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={BRAND_COLORS.sky} />
          <Stop offset="1" stopColor={BRAND_COLORS.amber} />
        </LinearGradient>
      </Defs>
      <Rect y={7} width={width} height={10} rx={5} fill={`url(#${gradientId})`} />
      <Circle
        cx={width * MIDPOINT_POSITION}
        cy={12}
        r={10}
        fill={BRAND_COLORS.white}
        stroke={BRAND_COLORS.ink}
        strokeWidth={4}
      />
    </Svg>
  );
}

function RangeBound({ label, amount, style }: ViewProps & { label: string; amount: string }) {
  return (
    <View style={style}>
      <HeroText isMuted variant="caption">
        {label}
      </HeroText>
      <HeroText variant="label" isTabular>
        {amount}
      </HeroText>
    </View>
  );
}

export function RangeHero({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const low = formatAmount(project.snapshot.low);
  const mid = formatAmount(project.snapshot.mid);
  const high = formatAmount(project.snapshot.high);

  return (
    <HeroCard
      label={t('result.midpoint')}
      amount={mid}
      category={project.category}
      caption={t('result.inputs', {
        flag: getFlagEmoji(project.countryCode),
        area: t(`areaTypes.${project.areaType}`),
        size: formatSize(project.size, project.unit),
        finish: t(`finishes.${project.finish}`),
      })}
    >
      <Column
        accessible
        role="img"
        aria-label={t('result.rangeLabel', { low, mid, high })}
        gap="xs"
      >
        <RangeBar />
        <SpreadRow>
          <RangeBound label={t('result.low')} amount={low} />
          <RangeBound label={t('result.high')} amount={high} style={styles.high} />
        </SpreadRow>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  high: { flexGrow: 1, alignItems: 'flex-end' },
});
