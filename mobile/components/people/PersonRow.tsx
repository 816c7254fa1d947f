import type { Person } from '@debei/core/schemas/user';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';

interface Props {
  person: Person;
  onPress?: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function PersonRow({ person, ...row }: Props) {
  return (
    <ListRow
      {...row}
      leading={<Avatar user={person} />}
      title={person.displayName}
      subtitle={`@${person.username}`}
      chevron={false}
    />
  );
}
