/** In a browser, Gesture Handler gives a swipeable row `touch-action: none`, which stops scrolling. */
export function allowTouchScrolling(): void {
  const style = document.createElement('style');
  style.textContent = '[data-testid="swipe-row"] * { touch-action: pan-y !important }';
  document.head.append(style);
}
