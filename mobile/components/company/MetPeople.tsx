import type { Person } from '@debei/core/schemas/user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { usePassOverMutation, useMetPeopleQuery } from '@/api/company';
import { useRequestFriendshipMutation } from '@/api/friends';
import { useShowMore } from '@/components/people/useShowMore';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

const FIRST_SHOWN = 3;

/** Those from the user's recent events who are not friends yet, or nothing. */
export function MetPeople({ onOpen }: { onOpen: (person: Person) => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [ask] = useRequestFriendshipMutation();
  const [passOver] = usePassOverMutation();
  const { data: people = [] } = useMetPeopleQuery();
  const { shown, more } = useShowMore(people, FIRST_SHOWN);
  if (people.length === 0) return null;

  const onSuccess = (): void => showToast({ message: t('friends.add.sent'), tone: 'positive' });

  return (
    <>
      <SectionHeading title={t('company.met.title')} />
      <RowGroup>
        {shown.map((person) => {
          const name = person.displayName;
          const buttons = (
            <>
              <IconButton
                vanishes
                icon={X}
                label={t('company.met.pass', { name })}
                onPress={() => void write(() => passOver(person.id))}
              />
              <IconButton
                vanishes
                icon={UserRoundPlus}
                variant="primary"
                label={t('company.met.add', { name })}
                onPress={() => void write(() => ask(person.username), { onSuccess })}
              />
            </>
          );
          return (
            <ListRow
              key={person.id}
              leading={<Avatar user={person} />}
              title={name}
              onPress={() => onOpen(person)}
              trailing={buttons}
            >
              <Text variant="small" color="softInk" numberOfLines={1}>
                {person.eventTitle}
              </Text>
            </ListRow>
          );
        })}
        {more}
      </RowGroup>
    </>
  );
}
