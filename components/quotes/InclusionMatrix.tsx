import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ComparedQuote } from '@/domain/quotes';
import { buildProjectSchedule } from '@/domain/schedule';
import { useContentWidth } from '@/hooks/useContentWidth';

import { QuoteMarker } from './QuoteMarker';

const CELL_WIDTH = 34;
/** The card's padding and the narrowest readable item title. */
const RESERVED_WIDTH = 150;
const CELL_ICONS = {
  included: { name: 'checkmark-circle', tone: 'green' },
  missing: { name: 'remove-circle-outline', tone: 'neutral' },
  unknown: { name: 'help-circle-outline', tone: 'amber' },
} as const;

function getCellState(row: ComparedQuote, itemId: string): keyof typeof CELL_ICONS {
  if (row.needsReview) return 'unknown';
  return row.quote.includedItemIds.includes(itemId) ? 'included' : 'missing';
}

type MatrixProps = ProjectProps & { rows: ComparedQuote[] };

function MatrixCard({ project, rows }: MatrixProps) {
  const { t } = useTranslation();
  return (
    <GroupedCard>
      <View style={styles.row}>
        <Text role="heading" variant="label" style={styles.title}>
          {t('quotes.matrix.title')}
        </Text>
        {rows.map((row) => (
          <View key={row.quote.id} aria-hidden style={styles.cell}>
            <QuoteMarker row={row} />
          </View>
        ))}
      </View>
      {buildProjectSchedule(project).map(({ id, title }) => (
        <View key={id} style={styles.row}>
          <Text style={styles.title}>{title}</Text>
          {rows.map((row) => (
            <View
              key={row.quote.id}
              accessible
              role="img"
              aria-label={t(`quotes.matrix.${getCellState(row, id)}`, {
                contractor: row.quote.contractorLabel,
                item: title,
              })}
              style={styles.cell}
            >
              <Icon {...CELL_ICONS[getCellState(row, id)]} size={22} />
            </View>
          ))}
        </View>
      ))}
    </GroupedCard>
  );
}

/** Quotes that do not fit across one card continue on the next. */
export function InclusionMatrix({ project, rows }: MatrixProps) {
  const columnCount = Math.max(1, Math.floor((useContentWidth() - RESERVED_WIDTH) / CELL_WIDTH));
  return Array.from({ length: Math.ceil(rows.length / columnCount) }, (_, index) => (
    <MatrixCard
      key={index}
      project={project}
      rows={rows.slice(index * columnCount, (index + 1) * columnCount)}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  title: { flex: 1, marginRight: SPACING.sm },
  cell: { width: CELL_WIDTH, alignItems: 'center' },
});
