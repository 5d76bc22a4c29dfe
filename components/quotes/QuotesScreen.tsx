import { useTranslation } from 'react-i18next';

import { PlanNotice } from '@/components/access/PlanNotice';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { compareQuotes, RECOMMENDED_QUOTE_COUNT } from '@/domain/quotes';
import type { Quote } from '@/domain/types';
import { useAccess } from '@/hooks/useAccess';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useOpenSheet } from '@/hooks/useSheet';

import { InclusionMatrix } from './InclusionMatrix';
import { QuoteChart } from './QuoteChart';
import { ComparedQuoteRow, OtherCurrencyQuoteRow } from './QuoteRow';
import { QuoteSheet } from './QuoteSheet';

export function QuotesScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { formatAmount } = useMoneyFormatter(project);
  const isEditable = useAccess().tradeTools === 'editable';
  const { rows, otherCurrencyQuotes, cheapestChange } = compareQuotes(project);
  const openQuoteSheet = (quote?: Quote) =>
    openSheet(<QuoteSheet project={project} quote={quote} />);
  const onEdit = isEditable ? openQuoteSheet : undefined;

  return (
    <Screen
      header={<Header title={t('features.quotes.title')} />}
      footer={isEditable && <Button label={t('quotes.add')} onPress={openQuoteSheet} />}
    >
      {!isEditable && <PlanNotice />}
      {rows.length > 0 && <QuoteChart project={project} rows={rows} />}
      {cheapestChange && (
        <Notice
          tone="amber"
          icon="swap-vertical"
          title={t('quotes.cheapestChange.title')}
          message={t('quotes.cheapestChange.message', {
            lowest: cheapestChange.asEntered.quote.contractorLabel,
            lowestAmount: formatAmount(cheapestChange.asEntered.likeForLikeAmount),
            cheapest: cheapestChange.likeForLike.quote.contractorLabel,
            cheapestAmount: formatAmount(cheapestChange.likeForLike.likeForLikeAmount),
          })}
        />
      )}
      {project.quotes.length === 0 ? (
        <EmptyState
          artwork={<IconTile name="git-compare" tone="purple" size={72} />}
          title={t('quotes.empty.title')}
          message={t('quotes.empty.message')}
        />
      ) : (
        <GroupedCard>
          {rows.map((row) => (
            <ComparedQuoteRow key={row.quote.id} project={project} row={row} onEdit={onEdit} />
          ))}
          {otherCurrencyQuotes.map((quote) => (
            <OtherCurrencyQuoteRow key={quote.id} project={project} quote={quote} onEdit={onEdit} />
          ))}
        </GroupedCard>
      )}
      {rows.length < RECOMMENDED_QUOTE_COUNT && (
        <Notice
          icon="people"
          message={t('quotes.hint', { count: RECOMMENDED_QUOTE_COUNT - rows.length })}
        />
      )}
      {rows.length > 0 && (
        <Deferred>
          <InclusionMatrix project={project} rows={rows} />
          <Footnote>{t('quotes.note')}</Footnote>
        </Deferred>
      )}
    </Screen>
  );
}
