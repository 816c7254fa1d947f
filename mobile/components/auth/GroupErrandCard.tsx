import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { useGroupLinkPreviewQuery } from '@/api/groups';
import { ErrandRow } from './ErrandRow';

/** The group that signing in will join. */
export function GroupErrandCard({ token }: { token: string }) {
  const { t } = useTranslation();
  const { currentData: group, error } = useGroupLinkPreviewQuery(token);
  const note = t(isGone(error) ? 'company.team.link.gone' : 'company.team.link.joining');
  return (
    <ErrandRow
      icon={UsersRound}
      title={group?.name ?? note}
      subtitle={group && note}
      putAsideLabel={t('company.team.link.putAside')}
      params={['next']}
    />
  );
}
