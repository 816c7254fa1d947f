import { useLayoutEffect } from 'react';
import type { useTakeOver as onPhones } from './useTakeOver';

const removeServerPage = (): void => document.getElementById('drawn-page')?.remove();

export const useTakeOver: typeof onPhones = (isReady) => {
  useLayoutEffect(() => {
    if (isReady) removeServerPage();
  }, [isReady]);

  useLayoutEffect(
    () => () => {
      // A screen that leaves before it is ready must not leave the app covered.
      removeServerPage();
      document.title = 'Debei';
    },
    [],
  );
};

export const hasAskedForApp = (): boolean =>
  Boolean(document.activeElement?.closest('#drawn-page .open-in-app'));
