import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/illustrations/Illustration';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Divider, TouchableCard } from '@/components/ui/Card';
import { Column, Row, SpreadRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getMarket } from '@/domain/referenceData';
import type { Project } from '@/domain/types';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useOpenSheet } from '@/hooks/useSheet';
import { getFlagEmoji } from '@/i18n/formatters';

import { DeleteProjectSheet, ProjectActionsSheet } from './projectSheets';
import { SwipeToDelete } from './SwipeToDelete';

export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openSheet = useOpenSheet();
  const isSwipingRef = useRef(false);
  const { formatSize, formatDate } = useFormatters();
  const { formatAmount, formatRange } = useMoneyFormatter(project);
  const { isActiveProject, tier } = useAccess(project.id);
  const { id, name, category, countryCode, snapshot, clientName } = project;

  const activeLabel = isActiveProject && tier === 'pass' ? t('home.activeProject') : '';
  const summary = `${t(`categories.${category}`)} · ${formatSize(project.size, project.unit)}`;
  const midpoint = formatAmount(snapshot.mid);
  const date = formatDate(project.updatedAt);
  const range = formatRange(snapshot);
  // Voice control matches the visible text, so the label starts with it, in the same order.
  const visibleParts = [name, summary, clientName, midpoint, activeLabel, range, date];
  const confirmDeletion = () => openSheet(<DeleteProjectSheet project={project} />);

  return (
    <SwipeToDelete
      onDelete={confirmDeletion}
      onSwipingChange={(isSwiping) => {
        isSwipingRef.current = isSwiping;
      }}
    >
      <TouchableCard
        aria-label={[...visibleParts, getMarket(countryCode).name].filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={confirmDeletion}
        onPress={() => {
          if (!isSwipingRef.current) router.navigate({ pathname: '/project/[id]', params: { id } });
        }}
      >
        <Row style={styles.identity}>
          <CategoryTile category={category} />
          <Column isFlexible gap="xxs">
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="secondary">
              {getFlagEmoji(countryCode)} {summary}
            </Text>
            {clientName !== '' && (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {clientName}
              </Text>
            )}
          </Column>
        </Row>
        <Divider />
        <Column gap="xxs">
          <SpreadRow>
            <Text variant="heading" isTabular style={styles.shrinkable}>
              {midpoint}
            </Text>
            {activeLabel !== '' && <Badge label={activeLabel} tone="green" icon="ribbon" />}
          </SpreadRow>
          <SpreadRow>
            <Text variant="caption" tone="secondary" isTabular style={styles.shrinkable}>
              {range}
            </Text>
            <Text variant="caption" tone="secondary">
              {date}
            </Text>
          </SpreadRow>
        </Column>
      </TouchableCard>
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('home.actionsFor', { name })}
          onPress={() => openSheet(<ProjectActionsSheet project={project} />)}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  identity: { paddingRight: SPACING.xxl },
  shrinkable: { flexShrink: 1 },
  menu: { position: 'absolute', top: 22, right: SPACING.xs },
});
