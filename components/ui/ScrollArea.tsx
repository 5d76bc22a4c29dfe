import { createContext, useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { KEYBOARD_SCROLL_PROPS } from './scrollProps';

type FieldView = ComponentRef<typeof View>;

/** A field reports its view on focus and `null` on blur. */
export const FocusedFieldContext = createContext<(field: FieldView | null) => void>(() => {});

/** A scroll view that keeps the focused field in sight when the keyboard shortens it. */
export function ScrollArea(props: ScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const focusedFieldRef = useRef<FieldView | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField() {
    const scrollView = scrollViewRef.current;
    const content = focusedFieldRef.current && scrollView?.getInnerViewRef();
    if (!content) return;
    focusedFieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
      const { offset, height: viewportHeight } = viewportRef.current;
      const minOffset = top + height + SPACING.lg - viewportHeight;
      const nextOffset = Math.max(0, Math.min(Math.max(offset, minOffset), top - SPACING.sm));
      if (nextOffset !== offset) scrollView?.scrollTo({ y: nextOffset });
    });
  }

  function setFocusedField(field: FieldView | null) {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        {...KEYBOARD_SCROLL_PROPS}
        scrollEventThrottle={100}
        onScroll={(event) => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
        onLayout={(event) => {
          viewportRef.current.height = event.nativeEvent.layout.height;
          revealFocusedField();
        }}
        {...props}
      />
    </FocusedFieldContext>
  );
}
