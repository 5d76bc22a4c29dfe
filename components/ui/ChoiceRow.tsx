import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  title: string;
  detail?: string;
  leading?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow(props: ChoiceRowProps) {
  const { role, title, detail, leading, isChecked, isDisabled, onPress } = props;
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      {leading}
      <Column isFlexible gap="xxs">
        <Text variant={detail ? 'label' : 'callout'} tone={isDisabled ? 'secondary' : undefined}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked && !isDisabled ? tones.brand.solid : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
});
