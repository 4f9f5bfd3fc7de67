import type { ScreenContent } from './screenContent';

export function findSmallTargets({ controls }: ScreenContent) {
  const MIN_TARGET_SIZE = 60;
  const ROUNDING_TOLERANCE = 0.05;
  return controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const isSmall = Math.min(width, height) < MIN_TARGET_SIZE - ROUNDING_TOLERANCE;
    return isSmall ? `Small target: "${control.ariaLabel}" is ${width} × ${height}` : [];
  });
}

/** A toast covers the content by design, so its actions are compared only with each other. */
export function findOverlappingTargets({ controls }: ScreenContent) {
  const ROUNDING_TOLERANCE = 0.5;

  /** Lists `control` and the scroll views that cut it off before it can reach `other`. */
  function listBounds(control: Element, other: Element) {
    const bounds = [control];
    let parent = control.parentElement;
    for (; parent && !parent.contains(other); parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === 'auto') bounds.push(parent);
    }
    return bounds;
  }

  function areOverlapping(first: Element, second: Element) {
    if (first.closest('[data-testid=toast]') !== second.closest('[data-testid=toast]'))
      return false;
    const rects = [...listBounds(first, second), ...listBounds(second, first)].map((element) =>
      element.getBoundingClientRect(),
    );
    const listEdges = (edge: 'left' | 'right' | 'top' | 'bottom') =>
      rects.map((rect) => rect[edge]);
    const width = Math.min(...listEdges('right')) - Math.max(...listEdges('left'));
    const height = Math.min(...listEdges('bottom')) - Math.max(...listEdges('top'));
    return Math.min(width, height) > ROUNDING_TOLERANCE;
  }

  return controls.flatMap((first, index) =>
    controls
      .slice(index + 1)
      .filter((second) => areOverlapping(first, second))
      .map((second) => `Overlapping targets: "${first.ariaLabel}" and "${second.ariaLabel}"`),
  );
}

/** Voice Control needs each control to have a name that contains the text that it shows. */
export function findMisnamedControls({ controls, texts }: ScreenContent) {
  const normalizeText = (text: string) => text.replace(/\s+/g, ' ').trim().toLowerCase();
  return controls.flatMap((control) => {
    const labels = texts.filter(({ node }) => control.contains(node)).map(({ node }) => node.data);
    const name = control.ariaLabel ?? labels.join(' ');
    if (name.trim() === '') return `Unnamed control: <${control.localName}>`;
    return labels
      .filter((label) => !normalizeText(name).includes(normalizeText(label)))
      .map((label) => `Label not in name: "${name}" shows "${label}"`);
  });
}
