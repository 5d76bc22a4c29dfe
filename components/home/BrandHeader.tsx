import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BrandMark } from '@/components/illustrations/BrandMark';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccess } from '@/hooks/useAccess';

/** The narrowest window in which the tagline fits on one line. */
const MIN_TAGLINE_WIDTH = 350;

export function BrandHeader() {
  const { t } = useTranslation();
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const tierLabel = t(`tiers.${useAccess().tier}`);
  return (
    <Row>
      <BrandMark size={44} />
      <Column isFlexible gap="xxs">
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.name}>
          {t('appName')}
        </Text>
        {width / fontScale >= MIN_TAGLINE_WIDTH && (
          <Text variant="caption" tone="secondary">
            {t('tagline')}
          </Text>
        )}
      </Column>
      <Touchable
        aria-label={t('home.planLabel', { tier: tierLabel })}
        onPress={() => router.navigate('/upgrade')}
        style={styles.plan}
      >
        <Badge label={tierLabel} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { letterSpacing: 1.6, textTransform: 'uppercase', lineHeight: 20 },
  plan: { justifyContent: 'center' },
});
