import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectProps } from '@/components/project/ProjectRoute';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Deferred } from '@/components/ui/Deferred';
import { FieldFrame, NumberField, TextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { buildProjectSchedule } from '@/domain/schedule';
import { CALENDAR_DATE_FORMAT } from '@/domain/schemas';
import type { Quote } from '@/domain/types';
import { getQuoteAmountRule, TAX_RULE, TEXT_RULES } from '@/domain/validation';
import { useFormatters, usePlatformComponents, useStores } from '@/hooks/useApp';
import { submitFields, useNumberField, useTextField } from '@/hooks/useField';

import { DeleteQuoteButton } from './DeleteQuoteButton';
import { IncludedItemsField } from './IncludedItemsField';

/** Adds a quote, or edits `quote`. */
export function QuoteSheet({ project, quote }: ProjectProps & { quote?: Quote }) {
  const { t } = useTranslation();
  const { projectStore } = useStores();
  const { formatExactMoney, formatDate } = useFormatters();
  const { DateInput } = usePlatformComponents();
  const items = buildProjectSchedule(project);
  const currency = quote?.currency ?? project.snapshot.currency;
  const hasCurrentItems = quote?.category === project.category;

  const [today] = useState(() => dayjs().format(CALENDAR_DATE_FORMAT));
  const initialChoices = {
    receivedOn: quote?.receivedOn ?? today,
    includedItemIds: hasCurrentItems ? quote.includedItemIds : items.map((item) => item.id),
    excludesTax: (quote?.excludedTaxPct ?? null) !== null,
  };
  const [choices, setChoices] = useState(initialChoices);
  const { receivedOn, includedItemIds, excludesTax } = choices;
  // A saved date stays valid after travel to a time zone where it is still tomorrow.
  const isFutureDate = receivedOn > today && receivedOn !== quote?.receivedOn;

  const contractorLabel = useTextField(
    quote?.contractorLabel ?? '',
    TEXT_RULES.contractorLabel,
    t('quotes.form.contractorEmpty'),
  );
  const amount = useNumberField(
    quote?.amount ?? null,
    getQuoteAmountRule(project, quote),
    t('quotes.form.amountEmpty'),
  );
  const tax = useNumberField(quote?.excludedTaxPct ?? null, TAX_RULE, t('quotes.form.taxEmpty'));
  const scopeNotes = useTextField(quote?.scopeNotes ?? '', TEXT_RULES.scopeNotes);

  function saveQuote() {
    const excludedTaxPct = excludesTax ? tax : { ...tax, value: null };
    const values = submitFields({ contractorLabel, amount, excludedTaxPct, scopeNotes });
    if (!values || isFutureDate) return null;
    return projectStore.saveQuote(project.id, {
      ...values,
      id: quote?.id ?? randomUUID(),
      currency,
      receivedOn,
      category: project.category,
      includedItemIds,
    });
  }

  return (
    <FormSheet
      title={t(quote ? 'quotes.editTitle' : 'quotes.addTitle')}
      saveLabel={t('quotes.form.save')}
      isDirty={
        [contractorLabel, amount, tax, scopeNotes].some((field) => field.isDirty) ||
        JSON.stringify(choices) !== JSON.stringify(initialChoices)
      }
      onSubmit={saveQuote}
    >
      {quote && !hasCurrentItems && <Notice tone="amber" message={t('quotes.form.review')} />}
      <TextField
        label={t('quotes.form.contractor')}
        autoCapitalize="words"
        {...contractorLabel.inputProps}
      />
      <Column gap="xs">
        <NumberField
          label={t('quotes.form.amount')}
          suffix={currency}
          hint={
            amount.value === undefined
              ? undefined
              : t('quotes.form.amountEcho', { amount: formatExactMoney(amount.value, currency) })
          }
          {...amount.inputProps}
        />
        <ChoiceRow
          role="checkbox"
          title={t('quotes.form.excludesTax')}
          isChecked={excludesTax}
          onPress={() => setChoices({ ...choices, excludesTax: !excludesTax })}
        />
        {excludesTax && <NumberField label={t('quotes.form.tax')} suffix="%" {...tax.inputProps} />}
      </Column>
      <FieldFrame
        label={t('quotes.form.date')}
        error={isFutureDate ? t('quotes.form.futureDate') : undefined}
      >
        <DateInput
          accessibilityLabel={t('quotes.form.date')}
          value={receivedOn}
          maximumDate={today}
          displayText={formatDate(receivedOn)}
          onChange={(date) => setChoices({ ...choices, receivedOn: date })}
        />
      </FieldFrame>
      <Deferred>
        <IncludedItemsField
          items={items}
          value={includedItemIds}
          onChange={(itemIds) => setChoices({ ...choices, includedItemIds: itemIds })}
        />
        <TextField isOptional multiline label={t('quotes.form.notes')} {...scopeNotes.inputProps} />
        {quote && <DeleteQuoteButton projectId={project.id} quote={quote} />}
      </Deferred>
    </FormSheet>
  );
}
