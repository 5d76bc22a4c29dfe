// These functions run in the page, so each one is self-contained.

/** Describes each visible text that overflows its box, is cut off or breaks inside a word. */
export function findTextDefects(truncatableTexts: string[]): string[] {
  const TOLERANCE_PX = 1;

  function getTextRects(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function findBoxDefect(element: Element, rects: DOMRect[]) {
    let canScrollVertically = false;
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor, borderLeftWidth } = getComputedStyle(box);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const hasSurface = backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
      const overflows = rects.some(
        (rect) => rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX,
      );
      if (overflows && (hasSurface || overflowX !== 'visible')) return 'overflows horizontally';

      canScrollVertically ||= overflowY === 'auto';
      // A glyph box can be taller than its line, so a quarter of it may lie outside.
      const isCutOff = rects.some(
        (rect) => rect.top + rect.height / 4 < top || rect.bottom - rect.height / 4 > bottom,
      );
      if (isCutOff && !canScrollVertically && (hasSurface || overflowY !== 'visible')) {
        return 'is cut off vertically';
      }
    }
  }

  function findBrokenWord(node: Text) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}][\p{L}\p{N},.٬٫]*/gu)) {
      const rects = getTextRects(node, index, index + word.length);
      if (rects.some((rect) => rect.top > rects[0].top + rect.height / 2)) {
        return `breaks inside "${word}"`;
      }
    }
  }

  const defects: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isVisible || element.closest('[inert]')) continue;

    const isTruncatable =
      getComputedStyle(element).textOverflow === 'ellipsis' && truncatableTexts.includes(node.data);
    const words = [...node.data.matchAll(/\S+/g)];
    const rects = isTruncatable
      ? [element.getBoundingClientRect()]
      : words.flatMap(({ 0: word, index }) => getTextRects(node, index, index + word.length));
    const defect = findBoxDefect(element, rects) ?? findBrokenWord(node);
    if (defect) defects.push(`"${node.data}" ${defect}`);
  }
  return defects;
}

/** Describes each visible control that is narrower or lower than `minSize`. */
export function findSmallTargets(minSize: number): string[] {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider'];
  const selector = ['a, button, input, select, textarea', ...roles.map((role) => `[role=${role}]`)];
  return [...document.querySelectorAll(selector.join())]
    .filter((control) => control.checkVisibility() && !control.closest('[inert]'))
    .flatMap((control) => {
      const box = control.getBoundingClientRect();
      const [width, height] = [Math.round(box.width), Math.round(box.height)];
      if (width >= minSize && height >= minSize) return [];
      return `"${control.ariaLabel ?? control.textContent}" is ${width} × ${height} px`;
    });
}
