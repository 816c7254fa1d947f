import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

/** The ref of a tab's list, which returns to its top for a new query or a tap on the open tab. */
export function useResultList<Item>(query: object): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  const question = JSON.stringify(query);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);
  return list;
}
