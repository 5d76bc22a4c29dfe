import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'outline' | 'quiet' | 'destructive';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'primary', isBusy = false, isDisabled = false } = props;
  const { colors, tones } = useTheme();
  const { color, ...surface } = {
    primary: { color: colors.onAccent, backgroundColor: colors.brand },
    outline: { color: tones.brand.text, borderColor: colors.brand, borderWidth: 1.5 },
    quiet: { color: colors.text, backgroundColor: colors.fill },
    destructive: { color: colors.onAccent, backgroundColor: colors.danger },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surface, isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="headline" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface TextButtonProps {
  maxFontScale?: number;
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  isBusy?: boolean;
}

export function TextButton(props: TextButtonProps) {
  const { label, onPress, icon, tone = 'brand', isBusy, maxFontScale = 2 } = props;
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.textButton}
    >
      {isBusy && <ActivityIndicator aria-hidden color={tones[tone].text} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" maxFontSizeMultiplier={maxFontScale} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
}

export function IconButton({ icon, label, onPress, isFilled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, isFilled && { backgroundColor: colors.fill }]}
    >
      <Icon name={icon} size={22} color={isFilled ? colors.text : colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  textButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
