import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  useAcceptGroupInvitationMutation,
  useDeclineGroupInvitationMutation,
  useGroupInvitationsQuery,
} from '@/api/groups';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useWrite } from '@/hooks/useWrite';

/** The groups that wait for the user's yes, or nothing. */
export function GroupInvitations() {
  const { t } = useTranslation();
  const write = useWrite();
  const [accept] = useAcceptGroupInvitationMutation();
  const [decline] = useDeclineGroupInvitationMutation();
  const { data: groups = [] } = useGroupInvitationsQuery();
  if (groups.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('company.team.invitations')} />
      <RowGroup>
        {groups.map(({ id, name, color, ownerFirstName }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={UsersRound} groupColor={color} size={40} />}
            title={name}
            subtitle={t('company.team.from', { name: ownerFirstName })}
            trailing={
              <>
                <IconButton
                  vanishes
                  icon={X}
                  label={t('company.team.decline', { name })}
                  onPress={() => void write(() => decline(id))}
                />
                <IconButton
                  vanishes
                  icon={Check}
                  variant="primary"
                  label={t('company.team.accept', { name })}
                  onPress={() =>
                    void write(() => accept(id), { onSuccess: () => router.push(`/groups/${id}`) })
                  }
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
