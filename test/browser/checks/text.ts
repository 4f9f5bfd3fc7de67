import type { ScreenContent } from './screenContent';

/** Finds text and controls that extend past any of their containers, or past the screen. */
export function findClippedContent({ controls, texts }: ScreenContent) {
  const ROUNDING_TOLERANCE = 1;

  function isContained(rect: DOMRect, container: Element | null): boolean {
    if (!container) return true;
    const { display, overflowY, position } = getComputedStyle(container);
    const parent = position === 'fixed' ? document.documentElement : container.parentElement;
    if (display === 'inline' || display === 'contents') return isContained(rect, parent);

    const frame = container.getBoundingClientRect();
    const isScrollable = overflowY === 'auto';
    const top = frame.top - container.scrollTop;
    const bottom = isScrollable ? top + container.scrollHeight : frame.bottom;
    const overflow = Math.max(
      frame.left - rect.left,
      rect.right - frame.right,
      top - rect.top,
      rect.bottom - bottom,
    );
    // Scrolling can bring `rect` anywhere into `frame`, so `frame` itself must be whole.
    return overflow <= ROUNDING_TOLERANCE && isContained(isScrollable ? frame : rect, parent);
  }

  const clippedTexts = texts.filter(({ element, words }) =>
    words.some(({ range }) => !isContained(range.getBoundingClientRect(), element)),
  );
  const clippedControls = controls.filter(
    (control) =>
      !isContained(control.getBoundingClientRect(), control.parentElement) ||
      (control.matches('input, textarea') &&
        control.scrollHeight > control.clientHeight + ROUNDING_TOLERANCE),
  );
  return [
    ...clippedTexts.map(({ excerpt }) => `Clipped text: "${excerpt}"`),
    ...clippedControls.map(({ ariaLabel }) => `Clipped control: "${ariaLabel}"`),
  ];
}

export function findBrokenWords({ texts }: ScreenContent) {
  return texts
    .flatMap(({ words }) => words)
    .filter(({ range }) => new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
    .map(({ text }) => `Broken word: "${text}"`);
}

/** Finds words that are drawn over the ring but not wholly inside its stroke. */
export function findTextOutsideRing({ texts }: ScreenContent) {
  /** The share of a line's height, at its top and at its bottom, that glyphs leave empty. */
  const LEADING_RATIO = 0.15;

  return texts.flatMap(({ element, excerpt, words }) => {
    const circle = element.closest(':has(> [data-testid=ring-arc])')?.querySelector('circle');
    if (!circle) return [];
    const frame = circle.getBoundingClientRect();
    const centerX = frame.left + frame.width / 2;
    const centerY = frame.top + frame.height / 2;
    const innerRadius = circle.r.baseVal.value - Number(circle.getAttribute('stroke-width')) / 2;
    const isOutside = words.some(({ range }) => {
      const { left, right, top, bottom, height } = range.getBoundingClientRect();
      const distanceX = Math.max(centerX - left, right - centerX);
      const distanceY = Math.max(centerY - top, bottom - centerY) - height * LEADING_RATIO;
      return Math.hypot(distanceX, distanceY) > innerRadius;
    });
    return isOutside ? `Text outside the ring: "${excerpt}"` : [];
  });
}
