import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';

import { TouchableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { CONTENT_COLUMN_STYLE } from '@/components/ui/Screen';
import { getIndexKey, KEYBOARD_SCROLL_PROPS } from '@/components/ui/scrollProps';
import { SearchBar } from '@/components/ui/SearchBar';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { getMarket, type MarketRecord } from '@/domain/referenceData';
import { searchMarkets } from '@/domain/search';
import { useVisibleRowsFirst } from '@/hooks/useVisibleRowsFirst';
import { getFlagEmoji } from '@/i18n/formatters';
import { playSelectionHaptic } from '@/services/haptics';

import { ChangeWarning } from './ChangeWarning';
import { useDraftField, useWizard } from './useWizard';
import { ContinueButton, StepTitle, WizardStep } from './WizardStep';

const VISIBLE_ROW_COUNT = 8;

function CountryRow({ market }: { market: MarketRecord }) {
  const { countryCode, name, currency } = market;
  const { draftStore } = useWizard();
  const isSelected = useStore(draftStore, (draft) => draft.countryCode === countryCode);
  return (
    <TouchableCard
      role="radio"
      aria-label={`${name}, ${currency}`}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        draftStore.setCountry(countryCode);
      }}
      style={styles.row}
    >
      <Text variant="heading">{getFlagEmoji(countryCode)}</Text>
      <Text variant={isSelected ? 'headline' : 'body'} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary">
        {currency}
      </Text>
      {isSelected && <Icon name="checkmark-circle" tone="brand" size={22} />}
    </TouchableCard>
  );
}

function renderCountry({ item }: ListRenderItemInfo<MarketRecord>) {
  return <CountryRow market={item} />;
}

/** Without a query, the country that the step opened with comes first. */
function listMarkets(query: string, pinnedCode: string | null): MarketRecord[] {
  const markets = searchMarkets(query);
  if (pinnedCode === null || query.trim() !== '') return markets;
  return [getMarket(pinnedCode), ...markets.filter((market) => market.countryCode !== pinnedCode)];
}

function CountryFooter() {
  const { t } = useTranslation();
  const countryCode = useDraftField('countryCode');
  return (
    <>
      <ChangeWarning field="countryCode" />
      {countryCode && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('wizard.country.selected', { ...getMarket(countryCode) })}
        </Text>
      )}
      <ContinueButton
        nextStep="area"
        missingMessage={countryCode ? undefined : t('wizard.country.missing')}
      />
    </>
  );
}

export function CountryStep() {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const [query, setQuery] = useState('');
  const pinnedCode = draftStore.getInitialState().countryCode;
  const matches = useMemo(() => listMarkets(query, pinnedCode), [query, pinnedCode]);
  const markets = useVisibleRowsFirst(matches, VISIBLE_ROW_COUNT);

  return (
    <WizardStep step="country" isScrollable={false} footer={<CountryFooter />}>
      <FlatList
        {...KEYBOARD_SCROLL_PROPS}
        data={markets}
        keyExtractor={getIndexKey}
        renderItem={renderCountry}
        initialNumToRender={VISIBLE_ROW_COUNT}
        maxToRenderPerBatch={6}
        windowSize={3}
        contentContainerStyle={[CONTENT_COLUMN_STYLE, styles.list]}
        ListHeaderComponent={
          <Column style={styles.header}>
            <StepTitle step="country" />
            <SearchBar label={t('wizard.country.search')} value={query} onChangeText={setQuery} />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            artwork={<IconTile name="earth" tone="neutral" size={56} />}
            title={t('wizard.country.noMatches.title')}
            message={t('wizard.country.noMatches.message')}
          />
        }
      />
    </WizardStep>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm, gap: 6 },
  header: { marginBottom: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  name: { flex: 1 },
});
