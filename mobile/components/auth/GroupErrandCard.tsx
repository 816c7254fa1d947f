import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import { useGroupLinkPreviewQuery } from '@/api/groups';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useProgress } from './useProgress';

/** The group that signing in will join, with the way to put that aside. */
export function GroupErrandCard({ token }: { token: string }) {
  const { t } = useTranslation();
  const [, advance] = useProgress();
  const { currentData: group, error } = useGroupLinkPreviewQuery(token);
  const note = t(isGone(error) ? 'company.team.link.gone' : 'company.team.link.joining');

  function putAside(): void {
    advance({ errand: {} });
    router.setParams({ next: undefined });
  }

  return (
    <RowGroup>
      <ListRow
        icon={UsersRound}
        title={group?.name ?? note}
        subtitle={group && note}
        trailing={
          <IconButton
            icon={X}
            variant="plain"
            color="softInk"
            label={t('company.team.link.putAside')}
            onPress={putAside}
          />
        }
      />
    </RowGroup>
  );
}
