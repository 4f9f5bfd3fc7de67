/**
 * A phone fires `onLayout` when a view moves, but React Native Web only when it resizes. A list
 * whose rows have moved then keeps stale offsets and mounts rows without limit. Observing the
 * children of a resized element again makes them report their positions.
 */
export function enableLayoutEventsOnMove(): void {
  const observedElements = new WeakSet<Element>();

  window.ResizeObserver = class extends ResizeObserver {
    constructor(callback: ResizeObserverCallback) {
      super((entries, observer) => {
        callback(entries, observer);
        const children = entries.flatMap(({ target }) => [...target.children]);
        for (const child of children.filter((element) => observedElements.has(element))) {
          observer.unobserve(child);
          observer.observe(child);
        }
      });
    }

    override observe(target: Element, options?: ResizeObserverOptions) {
      observedElements.add(target);
      super.observe(target, options);
    }

    override unobserve(target: Element) {
      observedElements.delete(target);
      super.unobserve(target);
    }
  };
}
