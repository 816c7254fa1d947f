import { groupTokenOf } from '@debei/core/links/addresses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { progressed, selectProgress, type Progress } from '@/store/signIn';

export function useProgress(): [Progress, (changes: Partial<Progress>) => void] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectProgress), (changes) => void dispatch(progressed(changes))];
}

/** Whoever is on their way to a guest list or a group is asked their name along with the address. */
export const needsName = ({ errand }: Pick<Progress, 'errand'>): boolean =>
  Boolean(errand.inviteToken ?? errand.eventId ?? groupTokenOf(errand));

export const setsPassword = ({ form }: Pick<Progress, 'form'>): boolean =>
  form === 'signUp' || form === 'reset';
