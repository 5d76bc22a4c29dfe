import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenFeature } from '@/components/access/useOpenFeature';
import { CategoryTile } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/layout';

export function Welcome() {
  const { t } = useTranslation();
  const openFeature = useOpenFeature();
  return (
    <Column gap="lg" style={styles.container}>
      <EmptyState
        artwork={
          <Row gap="sm">
            <CategoryTile category="kitchen" size={64} />
            <CategoryTile category="extension" size={92} />
            <CategoryTile category="bathroom" size={64} />
          </Row>
        }
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      >
        <Button label={t('home.newEstimate')} onPress={() => openFeature('newProject')} />
      </EmptyState>
      <Column style={styles.assurance}>
        <IconLine icon="shield-checkmark-outline" variant="caption" tone="secondary">
          {t('home.empty.assurance')}
        </IconLine>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  assurance: { alignItems: 'center' },
});
