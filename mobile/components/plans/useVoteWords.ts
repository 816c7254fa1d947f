import type { Counts } from '@debei/core/answers';
import { dotted } from '@debei/core/text';
import { useTranslation } from 'react-i18next';

/** "4 can · 1 maybe" */
export function useVoteWords(): (counts: Counts) => string {
  const { t } = useTranslation();
  return ({ going, maybe }) =>
    dotted(
      going > 0 && t('plans.poll.can', { count: going }),
      maybe > 0 && t('event.turnout.maybe', { number: maybe }),
    ) || t('plans.poll.nobody');
}
