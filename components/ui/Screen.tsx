import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Deferred } from './Deferred';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** `false` when the children bring their own list or viewer. */
  isScrollable?: boolean;
  /** Extra space under the content, for a bar that floats over it. */
  bottomOffset?: number;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { header, footer, isScrollable = true, bottomOffset = 0, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + bottomOffset + (footer ? 0 : insets.bottom);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={[styles.fill, sideInsets]}>
        {header && <View style={[styles.column, styles.header]}>{header}</View>}
        {/* The header and footer commit first, so the transition starts while the content renders. */}
        <Deferred>
          {isScrollable ? (
            <ScrollArea contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}>
              {children}
            </ScrollArea>
          ) : (
            children
          )}
        </Deferred>
      </View>
      {footer && (
        <View
          style={[
            styles.footerBar,
            sideInsets,
            {
              backgroundColor: colors.card,
              borderColor: colors.line,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { paddingVertical: SPACING.sm, gap: SPACING.sm },
  content: { flexGrow: 1, paddingTop: SPACING.sm, gap: SPACING.md },
  footerBar: { borderTopWidth: 1 },
  footer: { paddingVertical: SPACING.md, gap: SPACING.sm },
});

/** The centred content column, for a screen that brings its own list or viewer. */
export const CONTENT_COLUMN_STYLE = styles.column;
