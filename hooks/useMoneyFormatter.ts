import { useTranslation } from 'react-i18next';

import type { Project } from '@/domain/types';

import { useFormatters } from './useApp';

/** Formats whole amounts in the project's currency. */
export function useMoneyFormatter({ snapshot }: Project) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatAmount = (amount: number) => formatMoney(amount, snapshot.currency);
  const formatRange = ({ low, high }: { low: number; high: number }) =>
    t('range', { low: formatAmount(low), high: formatAmount(high) });
  return { formatAmount, formatRange };
}
