import { useTranslation } from 'react-i18next';

import { GroupedCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import { PROJECT_SORT_ORDERS, type ProjectSortOrder } from '@/domain/search';
import { useCurrentSheet } from '@/hooks/useSheet';

interface SortSheetProps {
  value: ProjectSortOrder;
  onChange: (order: ProjectSortOrder) => void;
}

export function SortSheet({ value, onChange }: SortSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={t('home.sort')}>
      <GroupedCard role="radiogroup" aria-label={t('home.sort')}>
        {PROJECT_SORT_ORDERS.map((order) => (
          <ChoiceRow
            key={order}
            role="radio"
            title={t(`home.sortOrders.${order}`)}
            isChecked={order === value}
            onPress={() => {
              onChange(order);
              closeSheet();
            }}
          />
        ))}
      </GroupedCard>
    </Sheet>
  );
}
