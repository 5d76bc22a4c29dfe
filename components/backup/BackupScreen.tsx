import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useAction } from '@/components/ui/useAction';
import type { BackupResult } from '@/domain/backup';
import { useStores } from '@/hooks/useApp';

import { ImportPreview } from './ImportPreview';
import { waitForPaint } from './waitForPaint';

interface BackupCardProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

function BackupCard({ icon, title, message, children }: BackupCardProps) {
  return (
    <Card>
      <Row>
        <IconTile name={icon} tone="teal" size={44} />
        <Column isFlexible>
          <Text role="heading" variant="headline">
            {title}
          </Text>
        </Column>
      </Row>
      <Text tone="secondary">{message}</Text>
      {children}
    </Card>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { backupActions, projectStore } = useStores();
  const count = useStore(projectStore, (state) => state.projects.size);
  const exportAction = useAction(t('backup.export.failure'));
  const pickAction = useAction(t('backup.import.failure'));
  const [result, setResult] = useState<BackupResult | null>(null);

  async function exportBackup() {
    await waitForPaint();
    const { isLogoMissing } = await backupActions.exportBackup();
    if (isLogoMissing) showToast(t('backup.export.withoutLogo'), { isError: true });
  }

  async function pickBackup() {
    setResult(null);
    setResult(await backupActions.pickBackup());
  }

  if (result?.backup)
    return <ImportPreview backup={result.backup} onDone={() => setResult(null)} />;

  return (
    <Screen header={<Header title={t('backup.title')} />}>
      <BackupCard
        icon="share-outline"
        title={t('backup.export.title')}
        message={t('backup.export.message', { count })}
      >
        <Button
          label={t('backup.export.action')}
          isBusy={exportAction.isBusy}
          onPress={() => exportAction.runAction(exportBackup)}
        />
      </BackupCard>
      <BackupCard
        icon="download-outline"
        title={t('backup.import.title')}
        message={t('backup.import.message')}
      >
        {result && (
          <Notice
            isAlert
            tone="red"
            icon="alert-circle"
            message={`${t(`backup.errors.${result.errorCode}`)} ${t('backup.nothingChanged')}`}
          />
        )}
        <Button
          variant="outline"
          label={t('backup.import.action')}
          isBusy={pickAction.isBusy}
          onPress={() => pickAction.runAction(pickBackup)}
        />
      </BackupCard>
      <Footnote>{t('backup.note')}</Footnote>
    </Screen>
  );
}
