export interface ScreenContent {
  controls: HTMLElement[];
  texts: { node: Text; element: HTMLElement; excerpt: string; words: Word[] }[];
}

interface Word {
  text: string;
  range: Range;
}

/** Lists the controls and text of the topmost screen, sheet or dialog, and of the toast. */
export function listScreenContent(): ScreenContent {
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role=button], [role=radio], [role=switch], [role=tab]';
  // The navigators hide a covered route with `aria-hidden`. Unlike the ring, a route has a heading.
  const COVERED_ROUTE_SELECTOR = '[aria-hidden=true]:has([role=heading])';
  // Neither the modal's empty focus guards nor Paper's disabled backdrop respond to a tap.
  const INERT_SELECTOR =
    '[role=presentation]:empty, [data-testid=modal-backdrop][aria-disabled=true]';

  const topLayer = [...document.querySelectorAll('[aria-modal=true]')]
    .filter((element) => !element.closest(COVERED_ROUTE_SELECTOR))
    .at(-1);
  const elements = [
    ...new Set([
      ...(topLayer ?? document.body).querySelectorAll<HTMLElement>('*'),
      ...document.querySelectorAll<HTMLElement>('[data-testid=toast] *'),
    ]),
  ].filter((element) => element.checkVisibility() && !element.closest(COVERED_ROUTE_SELECTOR));

  // A line may end after a dash, so a dash also ends a word.
  function listWords(node: Text) {
    return [...node.data.matchAll(/[^\s–-]+[–-]?|[–-]/g)].map(({ 0: text, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return { text, range };
    });
  }

  const texts = elements
    .filter((element) => !element.matches('textarea, noscript, [style*=ionicons]'))
    .flatMap((element) =>
      [...element.childNodes]
        .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
        .map((node) => ({
          node,
          element,
          excerpt: node.data.slice(0, 40),
          words: listWords(node),
        })),
    );
  if (texts.length === 0) throw new Error('Expected the screen to have text, found none');
  const controls = elements.filter(
    (element) => element.matches(CONTROL_SELECTOR) && !element.matches(INERT_SELECTOR),
  );
  return { controls, texts };
}
