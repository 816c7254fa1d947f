import type { OutgoingMessage } from '@debei/core/chat/outbox';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/context/ServicesContext';

/** What the outbox holds, for all chats. */
export function useOutgoing(): readonly OutgoingMessage[] {
  const { outbox } = useServices();
  return useSyncExternalStore(outbox.subscribe, outbox.messages);
}
