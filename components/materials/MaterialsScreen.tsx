import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnlockButton } from '@/components/access/UnlockButton';
import { CategoryTile } from '@/components/illustrations/Illustration';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Card, GroupedCard } from '@/components/ui/Card';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { Footnote } from '@/components/ui/Footnote';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { buildMaterialGuide, PREVIEW_ROW_COUNT, type MaterialRow } from '@/domain/materials';
import { getMarket } from '@/domain/referenceData';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useApp';
import { getUnitSymbol } from '@/i18n/formatters';

function MaterialItem({ project, row }: ProjectProps & { row: MaterialRow }) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitCost } = useFormatters();
  return (
    <Column accessible testID="material-row" gap="sm" style={styles.row}>
      <Column gap="xxs">
        <Text variant="headline">{row.name}</Text>
        <Text variant="captionBold" tone="brand">
          {t('materials.unit', { unit: row.unit })}
        </Text>
      </Column>
      <FigureColumns
        valueVariant="label"
        figures={[
          {
            label: t('materials.perSizeUnit', { unit: getUnitSymbol(project.unit) }),
            value: formatQuantity(row.quantityPerSizeUnit),
          },
          { label: t('materials.quantity'), value: formatQuantity(row.quantity) },
          {
            label: t('materials.unitCost'),
            value: formatUnitCost(row.unitCost, getMarket(project.countryCode).currency),
          },
        ]}
      />
    </Column>
  );
}

export function MaterialsScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { canViewDetails } = useAccess(project.id);
  const rows = buildMaterialGuide(project);
  const unlockedRows = canViewDetails ? rows : rows.slice(0, PREVIEW_ROW_COUNT);

  return (
    <Screen header={<Header title={t('features.materials.title')} />}>
      <Row>
        <CategoryTile category={project.category} />
        <Column isFlexible gap="xxs">
          <Text variant="headline">{t(`categories.${project.category}`)}</Text>
          <Text tone="secondary">
            {t('materials.summary', {
              count: rows.length,
              size: formatSize(project.size, project.unit),
            })}
          </Text>
        </Column>
      </Row>
      <GroupedCard initialRowCount={6}>
        {unlockedRows.map((row) => (
          <MaterialItem key={row.id} project={project} row={row} />
        ))}
      </GroupedCard>
      {!canViewDetails && (
        <Card>
          <Row>
            <IconTile name="lock-closed" tone="amber" />
            <Column isFlexible gap="xxs">
              <Text variant="label">
                {t('materials.lockedCount', { count: rows.length - unlockedRows.length })}
              </Text>
              <Text variant="caption" tone="secondary">
                {t('access.lockedTitles.details')}
              </Text>
            </Column>
          </Row>
          <UnlockButton feature="materials" projectId={project.id} />
        </Card>
      )}
      <Notice tone="neutral" icon="cube" message={t('materials.packSizes')} />
      <Footnote>{t('materials.note')}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
