import { byId } from '@debei/core/collections';
import type { EventDetail } from '@debei/core/schemas/event';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useGetFriendsQuery } from '@/api/friends';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import type { Draft } from './draft';
import { GroupChoiceSheet } from './GroupChoiceSheet';
import type { DraftProps } from './useDraft';
import { useGroupChoice } from './useGroupChoice';

const AUDIENCES = ['private', 'friends', 'public-request'] as const;
const ICONS = { private: Lock, friends: Users, 'public-request': Globe };

type SheetName = 'invitees' | 'group' | 'visibility';

/** Who is invited, which group the event belongs to, and who can see it. */
export function WhoFields({ draft, change, errorOf, event }: DraftProps & { event?: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { groups, choose } = useGroupChoice();
  const { data: friends = [] } = useGetFriendsQuery();
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const people = byId([...friends, ...groups.flatMap(({ members }) => members)]);
  const guestIds = event ? [...event.attendees, ...event.unanswered].map(({ id }) => id) : [];
  const invitees = draft.inviteeIds
    .filter((id) => !guestIds.includes(id))
    .flatMap((id) => people.get(id) ?? []);
  const names = format.names(invitees.map(({ displayName }) => displayName));
  const group = groups.find(({ id }) => id === draft.groupId);
  const audience = AUDIENCES.find((value) => value === draft.visibility) ?? 'private';

  const close = (): void => setSheet(null);
  function open(name: SheetName): void {
    Keyboard.dismiss();
    setSheet(name);
  }
  function pick(values: Partial<Draft>): void {
    change(values);
    close();
  }

  return (
    <Field
      label={t('eventForm.who')}
      error={errorOf('inviteeIds') ?? errorOf('groupId') ?? errorOf('visibility')}
    >
      <RowGroup>
        <ListRow
          {...(invitees.length > 0
            ? { leading: <AvatarStack users={invitees} size={32} max={3} />, subtitle: names }
            : { icon: UserRoundPlus, subtitle: t('eventForm.invitees.none') })}
          title={t('eventForm.invitees.label')}
          onPress={() => open('invitees')}
        />
        {groups.length > 0 && (
          <ListRow
            leading={<IconTile icon={UsersRound} groupColor={group?.color} />}
            title={t('groups.one')}
            subtitle={group?.name ?? t('eventForm.group.none')}
            onPress={() => open('group')}
          />
        )}
        <ListRow
          icon={ICONS[audience]}
          title={t('eventForm.visibility.label')}
          subtitle={t(`eventForm.visibility.${audience}.short`)}
          onPress={() => open('visibility')}
        />
      </RowGroup>
      {sheet === 'invitees' && (
        <Sheet
          tall
          title={t('eventForm.invitees.label')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <PeoplePicker
            selectedIds={draft.inviteeIds}
            lockedIds={guestIds}
            onChange={(inviteeIds) => change({ inviteeIds })}
          />
        </Sheet>
      )}
      {sheet === 'group' && (
        <GroupChoiceSheet
          groups={groups}
          selectedId={draft.groupId}
          onSelect={(id) => pick(choose(draft, id))}
          onClose={close}
        />
      )}
      {sheet === 'visibility' && (
        <Sheet title={t('eventForm.visibility.label')} onClose={close}>
          <RowGroup role="radiogroup" aria-label={t('eventForm.visibility.label')}>
            {AUDIENCES.map((visibility) => (
              <ChoiceRow
                key={visibility}
                icon={ICONS[visibility]}
                title={t(`eventForm.visibility.${visibility}.name`)}
                subtitle={t(`eventForm.visibility.${visibility}.text`)}
                selected={visibility === audience}
                onPress={() => pick({ visibility })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Field>
  );
}
