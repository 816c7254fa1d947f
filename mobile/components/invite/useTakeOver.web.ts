import { useLayoutEffect } from 'react';
import type { useTakeOver as onPhones } from './useTakeOver';

function removeServerPage(): void {
  const page = document.getElementById('drawn-page');
  if (!page) return;
  page.remove();
  document.title = 'Debei';
}

export const useTakeOver: typeof onPhones = (isReady) => {
  useLayoutEffect(() => {
    if (isReady) removeServerPage();
    // A screen that leaves before it is ready must not leave the app covered.
    return removeServerPage;
  }, [isReady]);
};
