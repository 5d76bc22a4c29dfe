import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

/** Small print between or under cards. */
export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" tone="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs },
});
