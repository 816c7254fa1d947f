/** Numbers this page's entries in the browser's history as they are written. The router does not. */

/** How many of the page's own entries lie beneath the current one. It outlasts a reload. */
export const depth = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;

let writtenUrl = location.href;
export const lastWrittenUrl = (): string => writtenUrl;

function numberEntries(method: 'pushState' | 'replaceState', step: number): void {
  const write = history[method].bind(history);
  history[method] = (state: object | null, ...rest) => {
    write({ ...state, depth: depth() + step }, ...rest);
    writtenUrl = location.href;
  };
}

numberEntries('pushState', 1);
numberEntries('replaceState', 0);
