import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

export interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  /** Announces the notice, for one that appears in answer to the user's action. */
  isAlert?: boolean;
}

export function Notice(props: NoticeProps) {
  const { message, title, icon = 'information-circle', tone = 'brand', action, isAlert } = props;
  const { tones } = useTheme();
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, action && styles.withAction, { backgroundColor: tones[tone].tint }]}
    >
      <Icon isInline name={icon} tone={tone} />
      <Column isFlexible gap="xxs">
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text tone={title || action ? undefined : tone}>{message}</Text>
        {action && <TextButton {...action} tone={tone} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.lg,
  },
  withAction: { paddingBottom: SPACING.xxs },
});
