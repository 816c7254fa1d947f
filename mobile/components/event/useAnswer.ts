import { signInPath } from '@debei/core/links/addresses';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import { router } from 'expo-router';
import { useAnswerEventMutation } from '@/api/events';
import { useOptionalMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

/** A visitor's answer goes along through sign-in, and is given there. */
export function useAnswer(eventId: string): (input: AnswerInput) => void {
  const me = useOptionalMe();
  const write = useWrite();
  const [answerEvent] = useAnswerEventMutation();
  return (input) =>
    me
      ? void write(() => answerEvent({ id: eventId, ...input }))
      : router.push(signInPath({ eventId, ...input }));
}
