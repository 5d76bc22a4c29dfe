import { Platform } from 'react-native';

/** A tap reaches its control while the keyboard is open, and on iOS dragging dismisses it. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;

/** Keying rows by index lets a search or a sort update them in place instead of remounting them. */
export function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}
