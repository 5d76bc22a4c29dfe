import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/Button';
import { GroupedCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column, SpreadRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { ScheduleItem } from '@/domain/schedule';

interface IncludedItemsFieldProps {
  items: ScheduleItem[];
  value: string[];
  onChange: (itemIds: string[]) => void;
}

export function IncludedItemsField({ items, value, onChange }: IncludedItemsFieldProps) {
  const { t } = useTranslation();
  const allIds = items.map((item) => item.id);
  const hasAll = value.length === allIds.length;
  const toggleItem = (toggledId: string) =>
    onChange(
      value.includes(toggledId) ? value.filter((id) => id !== toggledId) : [...value, toggledId],
    );

  return (
    <Column gap="xxs">
      <SpreadRow>
        <Text variant="captionBold" tone="secondary">
          {t('quotes.form.items', { included: value.length, total: allIds.length })}
        </Text>
        <TextButton
          label={t(hasAll ? 'quotes.form.clearAll' : 'quotes.form.selectAll')}
          onPress={() => onChange(hasAll ? [] : allIds)}
        />
      </SpreadRow>
      <GroupedCard>
        {items.map(({ id, title }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={title}
            isChecked={value.includes(id)}
            onPress={() => toggleItem(id)}
          />
        ))}
      </GroupedCard>
    </Column>
  );
}
