import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Badge } from '@/components/ui/Badge';
import { Column, SpreadRow } from '@/components/ui/layout';
import { AmountLine } from '@/components/ui/MoneyRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { ComparedQuote } from '@/domain/quotes';
import { SCHEDULE_TEMPLATES } from '@/domain/referenceData';
import type { Quote } from '@/domain/types';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatSigned } from '@/i18n/formatters';

import { QuoteMarker } from './QuoteMarker';

interface QuoteFrameProps {
  quote: Quote;
  marker?: ReactNode;
  /** Absent when quotes are read-only. */
  onEdit?: (quote: Quote) => void;
  children: ReactNode;
}

function QuoteFrame({ quote, marker, onEdit, children }: QuoteFrameProps) {
  const { t } = useTranslation();
  const { formatExactMoney } = useFormatters();
  const content = (
    <>
      {marker}
      <Column isFlexible gap="xs">
        <AmountLine
          label={quote.contractorLabel}
          labelVariant="label"
          value={formatExactMoney(quote.amount, quote.currency)}
        />
        {children}
        {quote.scopeNotes !== '' && (
          <Text variant="caption" tone="secondary" numberOfLines={onEdit ? 2 : undefined}>
            {quote.scopeNotes}
          </Text>
        )}
      </Column>
    </>
  );
  return onEdit ? (
    <Touchable
      testID="quote-row"
      accessibilityHint={t('quotes.editTitle')}
      onPress={() => onEdit(quote)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible testID="quote-row" style={styles.row}>
      {content}
    </View>
  );
}

type ComparedQuoteRowProps = ProjectProps &
  Pick<QuoteFrameProps, 'onEdit'> & { row: ComparedQuote };

export function ComparedQuoteRow({ project, row, onEdit }: ComparedQuoteRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatExactMoney } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const { quote, missingItems, needsReview } = row;
  const total = SCHEDULE_TEMPLATES[project.category].length;
  const hasMissingItems = missingItems.length > 0;
  const coverage = t(hasMissingItems ? 'quotes.someItems' : 'quotes.allItems', {
    included: total - missingItems.length,
    total,
  });
  const taxAdjustment = hasMissingItems ? 'both' : 'tax';

  return (
    <QuoteFrame quote={quote} marker={<QuoteMarker row={row} />} onEdit={onEdit}>
      <SpreadRow>
        <Text variant="caption" tone="secondary" style={styles.shrinkable}>
          {formatDate(quote.receivedOn)}
          {!needsReview && ` · ${coverage}`}
        </Text>
        <Text variant="caption" tone="secondary" isTabular style={styles.shrinkable}>
          {formatSigned(row.difference, (value) => formatExactMoney(value, quote.currency))} ·{' '}
          {formatSigned(row.differenceRate, formatPercent)}
        </Text>
      </SpreadRow>
      {row.isOutlier && (
        <Badge
          tone="red"
          icon="flag"
          label={t(row.difference > 0 ? 'quotes.flagAbove' : 'quotes.flagBelow')}
        />
      )}
      {row.likeForLikeAmount !== quote.amount && (
        <Badge
          tone="amber"
          icon="layers"
          label={t(`quotes.likeForLike.${quote.excludedTaxPct ? taxAdjustment : 'items'}`, {
            amount: formatAmount(row.likeForLikeAmount),
            percent: formatPercent((quote.excludedTaxPct ?? 0) / 100, 3),
          })}
        />
      )}
      {needsReview && <Badge tone="amber" icon="help-circle" label={t('quotes.needsReview')} />}
    </QuoteFrame>
  );
}

export function OtherCurrencyQuoteRow({
  project,
  quote,
  onEdit,
}: ProjectProps & Pick<QuoteFrameProps, 'quote' | 'onEdit'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <QuoteFrame quote={quote} onEdit={onEdit}>
      <Text variant="caption" tone="secondary">
        {formatDate(quote.receivedOn)}
      </Text>
      <Badge
        tone="neutral"
        icon="swap-horizontal"
        label={t('quotes.otherCurrency', {
          quoteCurrency: quote.currency,
          currency: project.snapshot.currency,
        })}
      />
    </QuoteFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, paddingVertical: 14 },
  shrinkable: { flexShrink: 1 },
});
