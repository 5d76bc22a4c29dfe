import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { BRAND_COLORS, RADIUS, SIZES, SPACING, THEMES } from '@/constants/theme';
import { ThemeContext } from '@/contexts/themeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { TextButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

function ToastCard({ message, isError, action }: ToastOptions & { message: string }) {
  // The opposite theme sets the toast apart from the cards beneath it.
  const inverseTheme = useTheme().scheme === 'dark' ? THEMES.light : THEMES.dark;
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.container}>
      <ThemeContext value={inverseTheme}>
        <Card style={styles.card}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            tone={isError ? 'red' : 'green'}
            size={22}
          />
          <Text style={styles.message}>{message}</Text>
          {action && <TextButton {...action} />}
        </Card>
      </ThemeContext>
    </View>
  );
}

/** Returns the function that dismisses the toast. */
export function showToast(message: string, { isError, action }: ToastOptions = {}): () => void {
  const dismissToast = () => void toast.dismiss(id);
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      dismissToast();
      action.onPress();
    },
  };
  const id = toast.custom(
    <ToastCard message={message} isError={isError} action={dismissingAction} />,
    { duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS },
  );
  return dismissToast;
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  card: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    boxShadow: `0 8px 24px ${BRAND_COLORS.ink}40`,
  },
  message: { flex: 1 },
});
