import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PlanNotice } from '@/components/access/PlanNotice';
import { TAB_BAR_OFFSET } from '@/components/shell/TabsLayout';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/ui/Screen';
import { getIndexKey, KEYBOARD_SCROLL_PROPS } from '@/components/ui/scrollProps';
import { SearchBar } from '@/components/ui/SearchBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { searchProjects, sortProjects, type ProjectSortOrder } from '@/domain/search';
import type { Project } from '@/domain/types';
import { useStores } from '@/hooks/useApp';
import { useOpenSheet } from '@/hooks/useSheet';
import { useVisibleRowsFirst } from '@/hooks/useVisibleRowsFirst';

import { BrandHeader } from './BrandHeader';
import { ProjectCard } from './ProjectCard';
import { SortSheet } from './SortSheet';
import { StorageNotices } from './StorageNotices';
import { useDuplicateRequest } from './useDuplicateRequest';
import { Welcome } from './Welcome';

const MIN_SEARCHABLE_COUNT = 3;
const VISIBLE_ROW_COUNT = 4;

function renderProject({ item }: ListRenderItemInfo<Project>) {
  return <ProjectCard project={item} />;
}

function ProjectList({ projects }: { projects: ReadonlyMap<string, Project> }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<ProjectSortOrder>('updated');
  // A save on another screen must not wait for this list, which is mounted beneath it.
  const deferredProjects = useDeferredValue(projects);
  const sortedProjects = useMemo(
    () => sortProjects(deferredProjects.values(), sortOrder),
    [deferredProjects, sortOrder],
  );
  const matches = useMemo(
    () => searchProjects(sortedProjects, query, (category) => t(`categories.${category}`)),
    [sortedProjects, query, t],
  );
  const rows = useVisibleRowsFirst(matches, VISIBLE_ROW_COUNT);

  return (
    <FlatList
      {...KEYBOARD_SCROLL_PROPS}
      data={rows}
      keyExtractor={getIndexKey}
      renderItem={renderProject}
      initialNumToRender={VISIBLE_ROW_COUNT}
      maxToRenderPerBatch={2}
      windowSize={3}
      contentContainerStyle={[
        CONTENT_COLUMN_STYLE,
        styles.list,
        { paddingBottom: TAB_BAR_OFFSET + insets.bottom + SPACING.xl },
      ]}
      ListHeaderComponent={
        <Column>
          <Text role="heading" variant="title">
            {t('home.title')}
          </Text>
          <PlanNotice />
          <StorageNotices />
          {(projects.size >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchBar label={t('home.search')} value={query} onChangeText={setQuery}>
              <IconButton
                icon="swap-vertical"
                label={t('home.sort')}
                onPress={() => openSheet(<SortSheet value={sortOrder} onChange={setSortOrder} />)}
              />
            </SearchBar>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          artwork={<IconTile name="search" tone="neutral" size={56} />}
          title={t('home.noMatches.title')}
          message={t('home.noMatches.message')}
        />
      }
    />
  );
}

export function HomeScreen() {
  const projects = useStore(useStores().projectStore, (state) => state.projects);
  useDuplicateRequest();
  if (projects.size === 0) {
    return (
      <Screen header={<BrandHeader />} bottomOffset={TAB_BAR_OFFSET}>
        <PlanNotice />
        <StorageNotices />
        <Welcome />
      </Screen>
    );
  }
  return (
    <Screen header={<BrandHeader />} isScrollable={false}>
      <ProjectList projects={projects} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.md, gap: SPACING.md },
});
