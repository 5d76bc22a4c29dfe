import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenFeature } from '@/components/access/useOpenFeature';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/layout';
import { Header, HeaderButton } from '@/components/ui/Header';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSubmitAction } from '@/components/ui/useAction';
import { RADIUS, SPACING } from '@/constants/theme';
import { CALENDAR_DATE_FORMAT } from '@/domain/schemas';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters, usePlatformComponents, useServices, useStores } from '@/hooks/useApp';
import { useLogo } from '@/hooks/useLogo';
import { useOpenSheet } from '@/hooks/useSheet';
import { buildReport, type ReportKind } from '@/reports/buildReport';
import { runWithTimeout } from '@/services/timeout';

import { ClientDetailsSheet } from './ClientDetailsSheet';

/** Android's renderer can stall without rejecting. */
const PDF_TIMEOUT_MS = 30_000;
const PASS_KINDS = ['project', 'quoteRequest'] as const;
const TRADE_KINDS = ['client', ...PASS_KINDS] as const;

const WARNING_DESCRIPTIONS = ['ownCopy', 'ownCosts', 'clientWithoutMarkup'];

function getDescriptionKey(kind: ReportKind, isTrade: boolean, markupPct: number) {
  if (kind === 'client') return markupPct === 0 ? 'clientWithoutMarkup' : kind;
  if (kind === 'quoteRequest') return kind;
  if (isTrade) return 'ownCopy';
  // A former subscriber with a pass gets this report where the client report used to be.
  return markupPct > 0 ? 'ownCosts' : kind;
}

export function ReportScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { pdfExporter } = useServices();
  const { ReportViewer } = usePlatformComponents();
  const openSheet = useOpenSheet();
  const openFeature = useOpenFeature(project.id);
  const profile = useStore(useStores().businessStore, (state) => state.profile);
  const logo = useLogo();
  const isTrade = useAccess().tradeTools === 'editable';
  const [date] = useState(() => dayjs().format(CALENDAR_DATE_FORMAT));
  const [chosenKind, setChosenKind] = useState<ReportKind>('client');

  const kind = chosenKind === 'client' && !isTrade ? 'project' : chosenKind;
  const getTextKey = (option: ReportKind) => (option === 'project' && isTrade ? 'ownCopy' : option);
  const business = isTrade ? { ...profile, logoBase64: logo.base64 } : null;
  const report = buildReport({ kind, project, business, date, t, formatters });
  const isLoading = isTrade && logo.status === 'loading';
  const isLogoMissing = isTrade && logo.status === 'unreadable';
  const description = getDescriptionKey(kind, isTrade, project.markupPct);
  const isWarning = WARNING_DESCRIPTIONS.includes(description);

  const { submit, isBusy } = useSubmitAction(async () => {
    const uri = await runWithTimeout(pdfExporter.createPdf(report), PDF_TIMEOUT_MS);
    await pdfExporter.sharePdf(uri);
  }, t('reportPreview.failure'));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <Header title={t('features.report.title')}>
            {isTrade && (
              <Row gap="xxs">
                <HeaderButton
                  label={t('reportPreview.clientDetails')}
                  onPress={() => openSheet(<ClientDetailsSheet project={project} />)}
                />
                <IconButton
                  icon="briefcase-outline"
                  label={t('features.business.title')}
                  onPress={() => openFeature('business')}
                />
              </Row>
            )}
          </Header>
          <SegmentedControl<ReportKind>
            label={t('reportPreview.kindLabel')}
            options={isTrade ? TRADE_KINDS : PASS_KINDS}
            getOptionLabel={(option) => t(`reportPreview.kinds.${getTextKey(option)}`)}
            value={kind}
            onChange={setChosenKind}
          />
          <IconLine
            icon={isWarning ? 'warning-outline' : 'information-circle-outline'}
            iconTone={isWarning ? 'amber' : undefined}
            variant="caption"
            tone={isWarning ? 'amber' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {t(`reportPreview.descriptions.${description}`)}
            {isLogoMissing && ` ${t('business.logo.missing')}`}
          </IconLine>
        </>
      }
      footer={
        <Button
          icon="share-outline"
          label={t('reportPreview.share')}
          isBusy={isBusy || isLoading}
          onPress={submit}
        />
      }
    >
      <View style={[CONTENT_COLUMN_STYLE, styles.container]}>
        <Card style={styles.page}>
          {isLoading ? (
            <ActivityIndicator aria-label={t('loading')} />
          ) : (
            <ReportViewer html={report.html} accessibilityLabel={t('reportPreview.viewerLabel')} />
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: SPACING.md },
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
});
