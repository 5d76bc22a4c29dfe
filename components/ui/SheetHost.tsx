import { Fragment, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';
import { CurrentSheetContext, OpenSheetContext } from '@/contexts/sheetContext';

interface SheetEntry {
  id: number;
  element: ReactNode;
  isClosing: boolean;
}

/** Keeps touches, focus and screen readers out of whatever a sheet covers. */
function getCoveredProps(isCovered: boolean) {
  return { 'aria-hidden': isCovered, inert: isCovered };
}

/** Renders the stack of open sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const windowHeight = useWindowDimensions().height;
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const [layoutHeight, setLayoutHeight] = useState<number>();
  const nextIdRef = useRef(0);
  const topmostId = entries.filter((entry) => !entry.isClosing).pop()?.id;

  function openSheet(element: ReactNode) {
    Keyboard.dismiss();
    nextIdRef.current += 1;
    const entry = { id: nextIdRef.current, element, isClosing: false };
    setEntries((current) => [...current, entry]);
  }

  function closeSheet(id: number) {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
    setTimeout(
      () => setEntries((current) => current.filter((entry) => entry.id !== id)),
      MOTION_DURATION_MS,
    );
  }

  return (
    <OpenSheetContext value={openSheet}>
      <View
        style={styles.fill}
        onLayout={(event) => setLayoutHeight(event.nativeEvent.layout.height)}
      >
        <View
          role="main"
          collapsable={false}
          style={styles.fill}
          {...getCoveredProps(topmostId !== undefined)}
        >
          {children}
        </View>
        {entries.map(({ id, element, isClosing }) => (
          <Fragment key={id}>
            <View
              collapsable={false}
              style={StyleSheet.absoluteFill}
              {...getCoveredProps(id !== topmostId)}
            >
              <CurrentSheetContext
                value={{
                  closeSheet: () => closeSheet(id),
                  isClosing,
                  isTopmost: id === topmostId,
                  availableHeight: layoutHeight ?? windowHeight,
                }}
              >
                {element}
              </CurrentSheetContext>
            </View>
            {/* A second tap on the button that closed the sheet must not act again. */}
            {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
          </Fragment>
        ))}
      </View>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
