import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card } from '@/components/ui/Card';
import { Row, SpreadRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ComparedQuote } from '@/domain/quotes';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTheme } from '@/hooks/useTheme';

import { calculateChartLayout } from './chartLayout';
import { MARKER_SIZE, QuoteMarker } from './QuoteMarker';

const TRACK_HEIGHT = 8;
const TRACK_BOTTOM = (MARKER_SIZE - TRACK_HEIGHT) / 2;

export function QuoteChart({ project, rows }: ProjectProps & { rows: ComparedQuote[] }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatAmount, formatRange } = useMoneyFormatter(project);
  const { snapshot } = project;
  const amounts = rows.map((row) => row.quote.amount);
  const { low, mid, high, markers, laneCount } = calculateChartLayout({
    range: snapshot,
    amounts,
    width: useContentWidth() - 2 * (SPACING.lg + 1),
    markerSize: MARKER_SIZE,
  });
  const belowCount = amounts.filter((amount) => amount < snapshot.low).length;
  const aboveCount = amounts.filter((amount) => amount > snapshot.high).length;
  const withinCount = amounts.length - belowCount - aboveCount;
  const rangeStyle = { backgroundColor: tones.brand.solid, opacity: 0.5 };

  return (
    <Card>
      <Text variant="label">{t('quotes.chart.title')}</Text>
      <View
        accessible
        role="img"
        aria-label={t('quotes.chart.description', { belowCount, withinCount, aboveCount })}
        style={{ height: laneCount * MARKER_SIZE }}
      >
        <View style={[styles.track, { left: 0, right: 0, backgroundColor: colors.fill }]} />
        <View style={[styles.track, rangeStyle, { left: low, width: high - low }]} />
        <View style={[styles.midpoint, { left: mid - 1, backgroundColor: colors.text }]} />
        {markers.map(({ position, lane }, index) => (
          <View
            key={rows[index]!.quote.id}
            style={[
              styles.marker,
              { left: position - MARKER_SIZE / 2, bottom: lane * MARKER_SIZE },
            ]}
          >
            <QuoteMarker row={rows[index]!} />
          </View>
        ))}
      </View>
      <SpreadRow>
        <Row gap="sm" style={styles.shrinkable}>
          <View style={[styles.rangeKey, rangeStyle]} />
          <Text variant="caption" tone="secondary" style={styles.shrinkable}>
            {formatRange(snapshot)}
          </Text>
        </Row>
        <Row gap="sm" style={styles.shrinkable}>
          <View style={[styles.midpointKey, { backgroundColor: colors.text }]} />
          <Text variant="caption" tone="secondary" style={styles.shrinkable}>
            {t('quotes.chart.midpoint', { amount: formatAmount(snapshot.mid) })}
          </Text>
        </Row>
      </SpreadRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    bottom: TRACK_BOTTOM,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.full,
  },
  midpoint: { position: 'absolute', bottom: -4, width: 2, height: MARKER_SIZE + 8 },
  marker: { position: 'absolute' },
  rangeKey: { width: 14, height: 6, borderRadius: RADIUS.full },
  midpointKey: { width: 2, height: 12 },
  shrinkable: { flexShrink: 1 },
});
