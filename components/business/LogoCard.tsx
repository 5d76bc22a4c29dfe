import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/Icon';
import { Column, SpreadRow } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { MAX_LOGO_BYTES } from '@/domain/logo';
import { useServices, useStores } from '@/hooks/useApp';
import { useLogo, type LogoState } from '@/hooks/useLogo';
import { useOpenSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';

import { CropSheet } from './CropSheet';

type LogoProblem = 'tooLarge' | 'unreadable' | 'permissionDenied';

function LogoPreview({ logo }: { logo: LogoState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (logo.base64) {
    return (
      <View style={[styles.preview, styles.paper, { borderColor: colors.line }]}>
        <Image
          accessible
          role="img"
          aria-label={t('business.logo.label')}
          source={{ uri: `data:image/png;base64,${logo.base64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    );
  }
  return (
    <Column gap="sm" style={[styles.preview, styles.placeholder, { borderColor: colors.outline }]}>
      {logo.status === 'loading' ? (
        <ActivityIndicator aria-label={t('loading')} />
      ) : (
        <>
          <IconTile name="image" tone="purple" size={44} />
          <Text variant="caption" tone="secondary" isCentered>
            {t(logo.status === 'unreadable' ? 'business.logo.missing' : 'business.logo.empty')}
          </Text>
        </>
      )}
    </Column>
  );
}

export function LogoCard({ isEditable }: { isEditable: boolean }) {
  const { t } = useTranslation();
  const { imageLibrary } = useServices();
  const { businessStore } = useStores();
  const openSheet = useOpenSheet();
  const logo = useLogo();
  const { runAction, isBusy } = useAction(t('business.logo.settingsFailure'));
  const [problem, setProblem] = useState<LogoProblem>();

  async function pickLogo() {
    setProblem(undefined);
    const result = await imageLibrary.pickImage().catch(() => ({ status: 'unreadable' as const }));
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setProblem(result.status);
    if (result.image.byteCount > MAX_LOGO_BYTES) return setProblem('tooLarge');
    openSheet(<CropSheet image={result.image} onUnreadable={() => setProblem('unreadable')} />);
  }

  function confirmRemoval() {
    openSheet(
      <ConfirmationSheet
        isDestructive
        title={t('business.logo.removeTitle')}
        message={t('business.logo.removeMessage')}
        confirmLabel={t('business.logo.removeConfirm')}
        onConfirm={businessStore.removeLogo}
      />,
    );
  }

  const settingsAction = {
    label: t('business.logo.openSettings'),
    onPress: () => runAction(imageLibrary.openPermissionSettings),
  };

  return (
    <Card>
      <LogoPreview logo={logo} />
      {problem && (
        <Notice
          isAlert
          tone="red"
          icon="alert-circle"
          message={t(`business.logo.problems.${problem}`)}
          action={problem === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
      {isEditable && (
        <SpreadRow style={styles.actions}>
          <TextButton
            icon="images-outline"
            label={t(logo.base64 ? 'business.logo.change' : 'business.logo.choose')}
            isBusy={isBusy}
            onPress={() => runAction(pickLogo)}
          />
          {(logo.base64 !== null || logo.status === 'unreadable') && (
            <TextButton tone="red" label={t('business.logo.remove')} onPress={confirmRemoval} />
          )}
        </SpreadRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 128,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  // Reports are white in both themes.
  paper: { backgroundColor: BRAND_COLORS.white },
  placeholder: { borderStyle: 'dashed' },
  image: { width: '100%', height: 94 },
  actions: { marginVertical: -SPACING.sm },
});
