import type { GuardPage } from './pageGuard';

let onBack: ((event: PopStateEvent) => unknown) | undefined;

// Only a listener older than the router's can hide an event from it, so index.ts loads this first.
addEventListener('popstate', (event) => onBack?.(event));

const holdUnload = (event: BeforeUnloadEvent): void => event.preventDefault();

export const guardPage: GuardPage = (mayLeave) => {
  const here = location.href;
  let stepsBack = 0;

  function lift(): void {
    onBack = undefined;
    removeEventListener('beforeunload', holdUnload);
  }

  // Back cannot be refused. So it is undone, and done again if the user agrees.
  onBack = async (event) => {
    event.stopImmediatePropagation();
    if (location.href !== here) {
      stepsBack += 1;
      return history.forward();
    }
    const steps = stepsBack;
    stepsBack = 0;
    if (steps === 0 || !(await mayLeave())) return;
    lift();
    history.go(-steps);
  };
  addEventListener('beforeunload', holdUnload);
  return lift;
};
