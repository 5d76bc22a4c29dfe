import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton, TextButton, type TextButtonProps } from './Button';
import { Row } from './layout';
import { Text } from './Text';

/** The title and its button share one row, so they scale less than the content. */
const MAX_FONT_SCALE = 1.3;

export function HeaderButton(props: TextButtonProps) {
  return <TextButton {...props} maxFontScale={MAX_FONT_SCALE} />;
}

interface HeaderProps {
  title?: string;
  /** `close` for a screen that interrupts the user's task. */
  exit?: 'back' | 'close';
  children?: ReactNode;
}

export function Header({ title, exit = 'back', children }: HeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row>
      <IconButton
        isFilled
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${exit}`)}
        onPress={goBack}
      />
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 72 },
});
