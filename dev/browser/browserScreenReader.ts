import type { ScreenReader } from '@/services/types';

export const browserScreenReader: ScreenReader = {
  moveFocus(view) {
    // In a browser this is also the keyboard's focus, which a field may have taken already.
    if (document.activeElement !== document.body) return;
    const element = view as unknown as HTMLElement;
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
  },
};
