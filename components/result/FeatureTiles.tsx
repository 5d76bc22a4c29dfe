import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  canOpenFeature,
  FEATURES,
  getFeatureHref,
  type ProjectFeature,
} from '@/components/access/features';
import { useOpenFeature, useUnlockFeature } from '@/components/access/useOpenFeature';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { TextButton } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Grid, SpreadRow } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { estimateAmountWidth, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { calculateClientTotals } from '@/domain/markup';
import { SCHEDULE_TEMPLATES } from '@/domain/referenceData';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters } from '@/hooks/useApp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

const TILE_PADDING = 14;
const MIN_TITLE_WIDTH = 102;

interface FeatureTileProps {
  feature: ProjectFeature;
  detail: string;
  isLocked: boolean;
  onPress: () => void;
}

function FeatureTile({ feature, detail, isLocked, onPress }: FeatureTileProps) {
  const { t } = useTranslation();
  const { icon, tone } = FEATURES[feature];
  const title = t(`features.${feature}.tile`);
  return (
    <TouchableCard
      aria-label={[title, detail, isLocked && t('locked')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <SpreadRow>
        <IconTile name={icon} tone={tone} />
        <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={16} />
      </SpreadRow>
      <Column gap="xxs">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </Column>
    </TouchableCard>
  );
}

export function FeatureTiles({ project }: ProjectProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, snapshot, markupPct, quotes } = project;
  const access = useAccess(id);
  const openFeature = useOpenFeature(id);
  const unlockFeature = useUnlockFeature(id);
  const { formatPercent } = useFormatters();
  const { formatAmount } = useMoneyFormatter(project);
  const canReadTradeValues = access.tradeTools !== 'locked';
  const itemCount = SCHEDULE_TEMPLATES[project.category].length;
  const totals = calculateClientTotals(snapshot, markupPct);
  const clientTotal = formatAmount(totals.clientTotal);
  const contingency = `${formatAmount(totals.contingency)} · ${formatPercent(snapshot.contingencyPct / 100)}`;
  const minTileWidth =
    2 * TILE_PADDING + Math.max(MIN_TITLE_WIDTH, estimateAmountWidth(clientTotal, 'caption'));

  const renderTile = (feature: ProjectFeature, detail: string) => (
    <FeatureTile
      feature={feature}
      detail={detail}
      isLocked={!canOpenFeature(feature, access)}
      onPress={() => openFeature(feature)}
    />
  );

  return (
    <>
      {access.canAssignPass && !access.canViewDetails && (
        <Notice
          icon="ribbon"
          tone="green"
          message={t('access.passAvailable')}
          action={{ label: t('access.usePass'), onPress: () => unlockFeature('schedule') }}
        />
      )}
      <Grid minCellWidth={minTileWidth}>
        {renderTile('schedule', t('result.tiles.schedule', { count: itemCount }))}
        {renderTile(
          'contingency',
          access.canViewDetails ? contingency : t('result.tiles.contingency'),
        )}
        {renderTile('materials', t('result.tiles.materials'))}
        {renderTile('report', t('result.tiles.report'))}
      </Grid>
      {!access.canViewDetails && (
        <Column style={styles.link}>
          <TextButton
            icon="eye-outline"
            label={t('result.previewMaterials')}
            onPress={() => router.navigate(getFeatureHref('materials', id))}
          />
        </Column>
      )}
      <Deferred>
        <Notice icon="people" message={t('threeQuotes')} />
        <Grid minCellWidth={minTileWidth}>
          {renderTile(
            'quotes',
            canReadTradeValues && quotes.length > 0
              ? t('result.tiles.quoteCount', { count: quotes.length })
              : t('result.tiles.quotes'),
          )}
          {renderTile(
            'markup',
            canReadTradeValues && markupPct > 0
              ? t('result.tiles.clientTotal', { amount: clientTotal })
              : t('result.tiles.markup'),
          )}
        </Grid>
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: TILE_PADDING, gap: 10 },
  link: { alignItems: 'center', marginVertical: -SPACING.xs },
});
