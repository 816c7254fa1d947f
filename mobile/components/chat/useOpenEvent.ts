import { router, useNavigation } from 'expo-router';

/** From a chat to its event: back if the chat was opened there, so that the two never pile up. */
export function useOpenEvent(eventId: string): () => void {
  const navigation = useNavigation();
  return () => {
    const below = navigation.getState()?.routes.at(-2);
    const { id } = (below?.params ?? {}) as { id?: string };
    if (below?.name === 'events/[id]/index' && id === eventId) router.back();
    else router.push(`/events/${eventId}`);
  };
}
