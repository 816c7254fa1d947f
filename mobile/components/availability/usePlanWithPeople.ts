import { MOOD_CATEGORIES, proposeTime, type FreeTime } from '@debei/core/availability';
import { toInstant } from '@debei/core/time';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

/** Opens Create event with these people invited. With their free time, it is ready to save. */
export function usePlanWithPeople(): (inviteeIds: readonly string[], free?: FreeTime) => void {
  const { t } = useTranslation();
  const router = useRouter();

  function proposalFor(free: FreeTime): Record<string, string> {
    const { from, to } = proposeTime(free, toInstant(Date.now()));
    return {
      title: t(`availability.planTitle.${free.mood ?? 'any'}`),
      category: free.mood ? MOOD_CATEGORIES[free.mood][0] : 'other',
      startAt: from,
      endAt: to,
    };
  }

  return (inviteeIds, free) =>
    router.push({
      pathname: '/events/new',
      params: { inviteeIds: inviteeIds.join(','), ...(free && proposalFor(free)) },
    });
}
