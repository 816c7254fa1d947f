import { followChat, loadOlder } from '@debei/core/chat/follow';
import { newestOnly } from '@debei/core/chat/transcript';
import type { ChatSummary } from '@debei/core/schemas/chat';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { markRead, storedChat, useTranscriptQuery } from '@/api/conversation';
import { isGone } from '@/api/errors';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { useAppSelector, useAppStore } from '@/store/hooks';

const READ_MARK_MS = 1000;
const KEPT_FOR_OFFLINE = 50;

/** A chat's messages. While someone is looking at them, they are kept current and marked as read. */
export function useTranscript({ eventId, channelId }: ChatSummary) {
  const store = useAppStore();
  const { socket, notifications } = useServices();
  const query = useTranscriptQuery(eventId, { refetchOnMountOrArgChange: true });
  const chat = useMemo(() => storedChat(store, eventId), [eventId, store]);

  const isInFront = useAppSelector((state) => state.api.config.focused);
  const isInView = useIsFocused() && isInFront;
  const edition = query.data?.edition;
  const isLive = useOnline() && isInView && edition !== undefined && !isGone(query.error);

  useEffect(
    () => (isLive ? followChat(socket, channelId, chat) : undefined),
    // A new edition replaces the transcript, which then has to catch up again.
    [channelId, chat, edition, isLive, socket],
  );

  useEffect(
    () => (isInView ? notifications.silence((push) => push.channelId === channelId) : undefined),
    [channelId, isInView, notifications],
  );

  useEffect(() => {
    if (!isLive) return undefined;
    let marked = 0;
    function mark(): void {
      const seq = chat.read()?.toSeq ?? 0;
      if (seq <= marked) return;
      marked = seq;
      markRead(store, eventId, seq).catch(() => (marked = 0));
    }
    const marking = setInterval(mark, READ_MARK_MS);
    return () => {
      clearInterval(marking);
      mark();
    };
  }, [chat, eventId, isLive, store]);

  useEffect(
    () => () => {
      const held = chat.read();
      if (held) chat.write(newestOnly(held, KEPT_FOR_OFFLINE));
    },
    [chat],
  );

  return { query, loadOlder: () => loadOlder(chat) };
}
