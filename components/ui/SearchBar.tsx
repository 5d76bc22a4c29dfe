import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Card } from './Card';
import { INPUT_STYLE } from './Field';
import { Icon } from './Icon';

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  children?: ReactNode;
}

export function SearchBar({ label, value, onChangeText, children }: SearchBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.bar}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        style={[INPUT_STYLE, styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  input: { minHeight: 48, paddingHorizontal: SPACING.md },
});
