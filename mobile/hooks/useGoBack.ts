import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a link has nothing behind it, so Back leads to `fallback`. */
export function useGoBack(fallback: Href = '/'): () => void {
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallback)),
    [fallback],
  );
}
