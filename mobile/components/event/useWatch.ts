import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { api } from '@/api/base';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch } from '@/store/hooks';

/** Has the server report every change to an event, for as long as its screen is in front. */
export function useWatch(eventId: string): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const wasCovered = useRef(false);

  useFocusEffect(
    useCallback(() => {
      const watch = (): void => socket.emit('watch', { eventId });
      // The screen that leaves says its "none" in this same turn, and must not have the last word.
      const start = setTimeout(watch);
      const stopListening = socket.on('connect', watch);
      if (wasCovered.current) dispatch(api.util.invalidateTags([{ type: 'Event', id: eventId }]));
      return () => {
        wasCovered.current = true;
        clearTimeout(start);
        stopListening();
        socket.emit('watch', { eventId: null });
      };
    }, [dispatch, eventId, socket]),
  );
}
