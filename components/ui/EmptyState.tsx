import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The card for a screen that has nothing to show: empty, locked, missing or failed. */
export function EmptyState({ artwork, title, message, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <Column gap="sm" style={styles.summary}>
        {artwork}
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, paddingTop: SPACING.xxl },
  summary: { alignItems: 'center', marginBottom: SPACING.sm },
  title: { marginTop: SPACING.md },
  message: { maxWidth: 420 },
});
