import type { OutgoingMessage } from '@debei/core/chat/outbox';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/context/ServicesContext';

/** What the outbox holds, for all chats. */
export function useOutgoing(): readonly OutgoingMessage[] {
  const { outbox } = useServices();
  return useSyncExternalStore(outbox.subscribe, outbox.messages);
}

/** The messages that are queued or were refused, and so would be lost by signing out. */
export const useUnsent = (): OutgoingMessage[] => useOutgoing().filter(({ seq }) => !seq);
