import { useEffect } from 'react';
import { Platform } from 'react-native';
import { listMessage } from '@/api/chats';
import { useServices } from '@/context/ServicesContext';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { draftsOpened } from './drafts';

/** On whatever screen: sends what is queued, and counts what arrives. */
export function useChatSession(): void {
  const dispatch = useAppDispatch();
  const { outbox, socket } = useServices();
  const id = useOptionalMe()?.id;

  useEffect(() => {
    if (!id) return undefined;
    dispatch(draftsOpened(id));
    return outbox.open(id);
  }, [dispatch, id, outbox]);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    // Other tabs share the outbox.
    window.addEventListener('storage', outbox.refresh);
    return () => window.removeEventListener('storage', outbox.refresh);
  }, [outbox]);

  useEffect(
    () => socket.on('message:new', (message) => void dispatch(listMessage(message))),
    [dispatch, socket],
  );
}
