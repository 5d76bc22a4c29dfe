import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CategoryTile } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { Divider, GroupedCard, SectionTitle } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Footnote } from '@/components/ui/Footnote';
import { Column } from '@/components/ui/layout';
import { MoneyRow } from '@/components/ui/MoneyRow';
import { Header, HeaderButton } from '@/components/ui/Header';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useSubmitAction } from '@/components/ui/useAction';
import { SPACING } from '@/constants/theme';
import { planImport, type Backup } from '@/domain/backup';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters, useStores } from '@/hooks/useApp';
import { playSuccessHaptic } from '@/services/haptics';

import { ImportLimitCard } from './ImportLimitCard';
import { waitForPaint } from './waitForPaint';

const MAX_LISTED_NAMES = 5;

interface ImportPreviewProps {
  backup: Backup;
  onDone: () => void;
}

export function ImportPreview({ backup, onDone }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const { backupActions, projectStore, businessStore } = useStores();
  const projects = useStore(projectStore, (state) => state.projects);
  const profile = useStore(businessStore, (state) => state.profile);
  const { remainingProjectCount } = useAccess();
  const [choice, setChoice] = useState<{ ids: ReadonlySet<string>; isOverLimit: boolean }>();

  const { added, updated, unchangedCount, business } = planImport(backup, projects, profile);
  const isOverLimit = added.length > remainingProjectCount;
  const defaultIds = new Set(isOverLimit ? [] : added.map(({ id }) => id));
  // A choice that was made within a limit no longer applies once an upgrade lifts it.
  const selectedIds = choice?.isOverLimit === isOverLimit ? choice.ids : defaultIds;
  const hasChanges = selectedIds.size > 0 || updated.length > 0 || business !== null;

  function toggleProject(id: string) {
    const nextIds = new Set(selectedIds);
    if (selectedIds.has(id)) nextIds.delete(id);
    else nextIds.add(id);
    setChoice({ ids: nextIds, isOverLimit });
  }

  function listUpdatedNames(): string | undefined {
    const names = updated
      .slice(0, MAX_LISTED_NAMES)
      .map(({ name }) => name)
      .join(', ');
    const count = updated.length - MAX_LISTED_NAMES;
    return count > 0 ? t('backup.preview.updatedNames', { names, count }) : names || undefined;
  }

  const { submit, isBusy } = useSubmitAction(async () => {
    await waitForPaint();
    await backupActions.importBackup(backup, selectedIds);
    playSuccessHaptic();
    showToast(t('backup.imported'));
    onDone();
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('backup.preview.title')}>
          <HeaderButton label={t('actions.cancel')} onPress={onDone} />
        </Header>
      }
      footer={
        <Button
          label={t('backup.preview.action')}
          isBusy={isBusy}
          isDisabled={!hasChanges}
          onPress={submit}
        />
      }
    >
      <FlatList
        data={added}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={[CONTENT_COLUMN_STYLE, styles.list]}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { id, name, category, snapshot, updatedAt } }) => (
          <ChoiceRow
            role="checkbox"
            leading={<CategoryTile category={category} size={44} isOnTint />}
            title={name}
            detail={`${formatMoney(snapshot.mid, snapshot.currency)} · ${formatDate(updatedAt)}`}
            isChecked={selectedIds.has(id)}
            isDisabled={!selectedIds.has(id) && selectedIds.size >= remainingProjectCount}
            onPress={() => toggleProject(id)}
          />
        )}
        ListHeaderComponent={
          <Column>
            <GroupedCard>
              <MoneyRow label={t('backup.preview.date')} value={formatDate(backup.exportedAt)} />
              <MoneyRow label={t('backup.preview.added')} value={formatNumber(selectedIds.size)} />
              <MoneyRow
                label={t('backup.preview.updated')}
                detail={listUpdatedNames()}
                value={formatNumber(updated.length)}
              />
              <MoneyRow
                label={t('backup.preview.unchanged')}
                value={formatNumber(unchangedCount)}
              />
              <MoneyRow
                label={t('backup.preview.business')}
                value={t(business ? 'backup.preview.willUpdate' : 'backup.preview.noChange')}
              />
            </GroupedCard>
            <Footnote>
              {t(
                hasChanges || added.length > 0
                  ? 'backup.preview.note'
                  : 'backup.preview.nothingNew',
              )}
            </Footnote>
            {isOverLimit && <ImportLimitCard remainingCount={remainingProjectCount} />}
            {added.length > 0 && <SectionTitle>{t('backup.preview.listTitle')}</SectionTitle>}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm },
});
