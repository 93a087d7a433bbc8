/** A browser scrolls an `overflow: hidden` view to reveal a focused input. A phone never does. */
export function preventClippedScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
