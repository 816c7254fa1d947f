import type { OutgoingMessage } from '@debei/core/chat/outbox';
import { hasOlder, type Transcript } from '@debei/core/chat/transcript';
import type { ChatSummary, ChatMessage } from '@debei/core/schemas/chat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { isGone } from '@/api/errors';
import { QueryState } from '@/components/shell/QueryState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { showToast } from '@/components/ui/Toasts';
import { useErrorText } from '@/hooks/useErrorText';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageList } from './messages/MessageList';
import { rowsOf } from './messages/rows';
import { useTranscript } from './useTranscript';

interface Props {
  chat: ChatSummary;
  outgoing: readonly OutgoingMessage[];
  /** The message that the list of chats shows. */
  previewed?: ChatMessage | null;
}

/** Offline, the list may know a later message than the transcript does. */
function withPreviewed(held: Transcript | undefined, last?: ChatMessage | null) {
  if (!last || last.seq <= (held?.toSeq ?? 0)) return held;
  return { items: [...(held?.items ?? []), last], toSeq: held?.toSeq ?? 0 };
}

export function Conversation({ chat, outgoing, previewed }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const me = useMe();
  const online = useOnline();
  const { query, loadOlder } = useTranscript(chat);
  const [older, setOlder] = useState<'idle' | 'loading' | 'failed'>('idle');
  const transcript = isGone(query.error) ? undefined : query.data;
  const rows = useMemo(
    () => rowsOf(online ? transcript : withPreviewed(transcript, previewed), outgoing, me),
    [me, online, outgoing, previewed, transcript],
  );

  function showOlder(): void {
    setOlder('loading');
    loadOlder().then(
      () => setOlder('idle'),
      (error: unknown) => {
        setOlder('failed');
        showToast({ message: errorText(error), tone: 'danger' });
      },
    );
  }

  if (rows.length === 0 || (!transcript && online && query.isLoading)) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <QueryState query={query} skeleton={<ChatSkeleton />}>
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty.title')}
            text={chat.access === 'write' ? t('chat.empty.text') : undefined}
          />
        </QueryState>
      </ScrollView>
    );
  }

  const mayGoBack = transcript && hasOlder(transcript);
  return (
    <MessageList
      rows={rows}
      lastWritten={outgoing.at(-1)?.clientId}
      onStartReached={mayGoBack && online && older === 'idle' ? showOlder : undefined}
      header={
        mayGoBack ? (
          <Button
            compact
            variant="quiet"
            label={t('chat.older')}
            busy={older === 'loading'}
            disabled={!online}
            onPress={showOlder}
            style={styles.older}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, older: { alignSelf: 'center' } });
