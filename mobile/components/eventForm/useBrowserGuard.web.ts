import { useEffect, useEffectEvent } from 'react';
import type { BrowserGuard } from './useBrowserGuard';

/** The browser's Back, a reload and closing the tab all go past the navigator's guard. */
export const useBrowserGuard: BrowserGuard = (hasChanges, mayLeave) => {
  const ask = useEffectEvent(mayLeave);

  useEffect(() => {
    if (!hasChanges) return undefined;
    const guard = new AbortController();
    const { signal } = guard;
    const here = location.href;
    let stepsBack = 0;

    // Back cannot be refused, so it is hidden from the router and undone, and redone if wanted.
    async function onBack(event: PopStateEvent): Promise<void> {
      event.stopImmediatePropagation();
      if (location.href !== here) {
        stepsBack += 1;
        return history.forward();
      }
      const steps = stepsBack;
      stepsBack = 0;
      if (steps === 0 || !(await ask())) return;
      guard.abort();
      history.go(-steps);
    }

    addEventListener('popstate', (event) => void onBack(event), { capture: true, signal });
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => guard.abort();
  }, [hasChanges]);
};
