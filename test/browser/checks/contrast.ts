import type { ScreenContent } from './screenContent';

/** Unlike axe, applies 4.5:1 to large text, `aria-hidden` text and text that is scrolled away. */
export function findLowContrastText({ texts, controls }: ScreenContent) {
  const MIN_CONTRAST_RATIO = 4.5;
  const WHITE = [255, 255, 255];

  function blendColor(backdrop: number[], cssColor: string, opacity = 1) {
    const [red, green, blue, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    if (blue === undefined) throw new Error(`Expected an rgb() colour, received ${cssColor}`);
    const weight = alpha * opacity;
    return [red, green, blue].map(
      (value, index) => value * weight + backdrop[index] * (1 - weight),
    );
  }

  function calculateLuminance(color: number[]) {
    const [red, green, blue] = color
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** Returns the path from the root element to `element`. */
  function listAncestors(element: Element | null): Element[] {
    return element ? [...listAncestors(element.parentElement), element] : [];
  }

  /** Lists the earlier siblings of `element` that lie under `rect`, such as a segment's thumb. */
  function listUnderlays(element: Element, rect: DOMRect) {
    const siblings = [...(element.parentElement?.children ?? [])];
    const x = rect.left + rect.width / 2;
    const y = rect.top + rect.height / 2;
    return siblings.slice(0, siblings.indexOf(element)).filter((sibling) => {
      if (getComputedStyle(sibling).position !== 'absolute') return false;
      const { left, right, top, bottom } = sibling.getBoundingClientRect();
      return left <= x && x <= right && top <= y && y <= bottom;
    });
  }

  function getFillColor(element: Element) {
    const disc = element.matches('[data-testid=ring-arc]') && element.querySelector('circle');
    return disc ? getComputedStyle(disc).fill : getComputedStyle(element).backgroundColor;
  }

  function calculateContrastRatio(element: Element) {
    const ancestors = listAncestors(element);
    const rect = element.getBoundingClientRect();
    const background = ancestors
      .flatMap((ancestor) => [...listUnderlays(ancestor, rect), ancestor])
      .reduce((backdrop, layer) => blendColor(backdrop, getFillColor(layer)), WHITE);
    const opacity = ancestors.reduce(
      (product, ancestor) => product * Number(getComputedStyle(ancestor).opacity),
      1,
    );
    const foreground = blendColor(background, getComputedStyle(element).color, opacity);
    const luminances = [foreground, background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  const fields = controls
    .filter((control) => control.matches('input, textarea'))
    .map((element) => ({ element, excerpt: element.ariaLabel }));
  return [...texts, ...fields].flatMap(({ element, excerpt }) => {
    const ratio = calculateContrastRatio(element);
    return ratio < MIN_CONTRAST_RATIO ? `Low contrast: "${excerpt}" has ${ratio.toFixed(2)}:1` : [];
  });
}
