/** A browser's Back cannot be refused. So it is undone, and done again if its holder agrees. */
import { depth, lastWrittenUrl } from './historyPlace.web';
import type { HoldBack } from './pageGuard';

/** The router names its entries. A doormat is a copy beneath the first, for Back to land on. */
type Entry = { id?: string; isDoormat?: boolean } | null;

interface Hold {
  onBack: Parameters<HoldBack>[0];
  at: { depth: number; path: string };
}

const entry = (): Entry => history.state as Entry;

let holds: Hold[] = [];
let stepsBack = 0;
let isLeaving = false;
let shownPath = location.pathname;

/** The app changes its screen first, and the browser's history after that. */
export function noteShownPath(path: string): void {
  shownPath = new URL(location.origin + path).pathname;
}

/** Gives the current entry, with one beneath it that belongs to this page. */
function standFirm(): Hold['at'] {
  if (depth() === 0) {
    const here = { id: entry()?.id };
    history.replaceState({ ...here, isDoormat: true }, '');
    history.pushState(here, '');
  }
  return { depth: depth(), path: location.pathname };
}

/** The router makes a new screen's entry just after that screen's effects. */
function settle(hold: Hold): void {
  setTimeout(() => {
    if (stepsBack === 0 && holds.includes(hold)) hold.at = standFirm();
  });
}

function undo({ at, onBack }: Hold): void {
  const distance = at.depth - depth();
  if (distance !== 0) {
    stepsBack += distance;
    return history.go(distance);
  }
  const steps = stepsBack;
  stepsBack = 0;
  if (steps === 0) return;
  onBack(() => {
    isLeaving = true;
    history.go(-steps);
  });
}

// Only a listener older than the router's can hide an event from it, so this is loaded first.
addEventListener('popstate', (event) => {
  // A new fragment in the address is no journey.
  if (entry() === null) return;
  const hold = isLeaving ? undefined : holds.at(-1);
  isLeaving = false;
  if (hold && hold.at.path !== shownPath) {
    // It began during the app's own Back, and this is the history catching up.
    holds.forEach(settle);
  } else if (hold) {
    event.stopImmediatePropagation();
    undo(hold);
  } else if (entry()?.isDoormat) {
    event.stopImmediatePropagation();
    // Should there be no page before it, it takes the place of the entry that it copied.
    history.replaceState({ id: entry()?.id }, '', lastWrittenUrl());
    history.back();
  }
});

export const holdBack: HoldBack = (onBack) => {
  const hold: Hold = { onBack, at: standFirm() };
  holds.push(hold);
  settle(hold);
  return () => {
    holds = holds.filter((other) => other !== hold);
  };
};

export function holdUnload(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
