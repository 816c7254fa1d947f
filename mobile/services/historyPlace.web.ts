/** Where the current entry lies in the browser's history. */

/** Older browsers lack it, so the entries that this page adds are counted as well. */
const { navigation } = window as unknown as {
  navigation?: { currentEntry: { index: number }; entries(): { sameDocument: boolean }[] };
};

/** By the router's name for each entry. A new one is always the last; those from before count 0. */
const counted = new Map<string | undefined, number>();
let added = 0;
const id = (): string | undefined => (history.state as { id?: string } | null)?.id;

/** A later entry has a higher one. */
export const index = (): number => navigation?.currentEntry.index ?? counted.get(id()) ?? 0;

/** Whether Back is sure to stay within this page. */
export const hasEntryBeneath = (): boolean =>
  navigation ? Boolean(navigation.entries()[index() - 1]?.sameDocument) : index() > 0;

export const countAsAdded = (): void => void counted.set(id(), ++added);
export const countAsFirst = (): void => void counted.set(id(), 0);

/** An unknown entry is new, unless the page opened on it or the browser has travelled to it. */
export function countEntry({ hasTravelled = false } = {}): void {
  if (id() === undefined || counted.has(id())) return;
  if (hasTravelled || counted.size === 0) countAsFirst();
  else countAsAdded();
}
