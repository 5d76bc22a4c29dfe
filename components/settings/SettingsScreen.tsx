import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canOpenFeature, FEATURES } from '@/components/access/features';
import { PlanNotice } from '@/components/access/PlanNotice';
import { useOpenFeature } from '@/components/access/useOpenFeature';
import { BrandMark } from '@/components/illustrations/BrandMark';
import { TAB_BAR_OFFSET } from '@/components/shell/TabsLayout';
import { GroupedCard, SectionTitle } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';

import { PlanCard } from './PlanCard';

const ARTICLES = [
  { name: 'sources', icon: 'library' },
  { name: 'privacy', icon: 'shield-checkmark' },
  { name: 'terms', icon: 'reader' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const openFeature = useOpenFeature();
  const isBusinessLocked = !canOpenFeature('business', useAccess());

  return (
    <Screen bottomOffset={TAB_BAR_OFFSET}>
      <Text role="heading" variant="title" style={styles.title}>
        {t('shell.tabs.settings')}
      </Text>
      <PlanNotice />
      <PlanCard />
      <SectionTitle>{t('settings.yourData')}</SectionTitle>
      <GroupedCard>
        <ListRow
          icon={FEATURES.business.icon}
          tone={FEATURES.business.tone}
          title={t('features.business.title')}
          detail={t('settings.businessDetail')}
          trailingIcon={isBusinessLocked ? 'lock-closed' : undefined}
          stateLabel={isBusinessLocked ? t('locked') : undefined}
          onPress={() => openFeature('business')}
        />
        <ListRow
          icon="archive"
          tone="teal"
          title={t('backup.title')}
          detail={t('settings.backupDetail')}
          onPress={() => router.navigate('/backup')}
        />
      </GroupedCard>
      <SectionTitle>{t('settings.about')}</SectionTitle>
      <GroupedCard>
        {ARTICLES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`articles.${name}.title`)}
            onPress={() => router.navigate(`/about/${name}`)}
          />
        ))}
      </GroupedCard>
      <Column gap="sm" style={styles.version}>
        <BrandMark size={36} />
        <Text variant="caption" tone="secondary">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  version: { alignItems: 'center', marginTop: SPACING.md },
});
