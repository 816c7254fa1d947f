import type { FriendRequest } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useGetFriendRequestsQuery } from '@/api/friends';
import { PersonRow } from '@/components/people/PersonRow';
import { usePersonActions } from '@/components/people/usePersonActions';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

const FEW = 3;

interface Props {
  direction: FriendRequest['direction'];
  onOpen: (person: Person) => void;
  /** Shows the newest few, and "See all" leads to the rest. */
  brief?: boolean;
}

/** The open requests of one direction under their heading, or nothing. */
export function Requests({ direction, onOpen, brief }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const actions = usePersonActions();
  const { data = [] } = useGetFriendRequestsQuery();
  const requests = data.filter((request) => request.direction === direction);
  if (requests.length === 0) return null;

  const most = brief ? FEW : Infinity;
  const seeAll = { label: t('common.seeAll'), onPress: () => router.push('/friends/add') };
  const closing = direction === 'incoming' ? 'declineName' : 'withdrawName';
  return (
    <>
      <SectionHeading
        title={t(`friends.requests.${direction}`)}
        action={requests.length > most ? seeAll : undefined}
      />
      <RowGroup>
        {requests.slice(0, most).map((request) => {
          const name = request.person.displayName;
          const buttons = (
            <>
              <IconButton
                vanishes
                icon={X}
                label={t(`friends.requests.${closing}`, { name })}
                onPress={() => actions.close(request)}
              />
              {direction === 'incoming' && (
                <IconButton
                  vanishes
                  icon={Check}
                  variant="primary"
                  label={t('friends.requests.acceptName', { name })}
                  onPress={() => actions.accept(request)}
                />
              )}
            </>
          );
          return (
            <PersonRow
              key={request.id}
              person={request.person}
              onPress={() => onOpen(request.person)}
              trailing={buttons}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
