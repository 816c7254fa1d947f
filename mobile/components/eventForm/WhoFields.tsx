import type { EventDetail } from '@debei/core/schemas/event';
import Eye from 'lucide-react-native/icons/eye';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { GroupChoiceSheet } from './GroupChoiceSheet';
import { PlacesRow } from './PlacesRow';
import { audienceIcons, VisibilitySheet } from './VisibilitySheet';
import type { Draft } from './draft';
import type { DraftProps } from './useDraft';
import { useGroupChoice } from './useGroupChoice';
import { useInvitees } from './useInvitees';

type SheetName = 'invitees' | 'group' | 'visibility';

/** Who is invited, which group the event belongs to, and who can see it. */
export function WhoFields({ event, ...parts }: DraftProps & { event?: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { groups, choose } = useGroupChoice();
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const { draft, change, errorOf } = parts;
  const guestIds = event ? [...event.attendees, ...event.unanswered].map(({ id }) => id) : [];
  const invitees = useInvitees(parts).filter(({ id }) => !guestIds.includes(id));
  const names = format.names(invitees.map(({ displayName }) => displayName));
  const group = groups.find(({ id }) => id === draft.groupId);
  const audience = draft.visibility === 'public' ? 'public-request' : draft.visibility;

  const close = (): void => setSheet(null);
  function pick(values: Partial<Draft>): void {
    change(values);
    close();
  }

  return (
    <Field
      label={t('eventForm.who')}
      error={
        errorOf('inviteeIds') ?? errorOf('groupId') ?? errorOf('visibility') ?? errorOf('capacity')
      }
    >
      <RowGroup>
        <ListRow
          {...(invitees.length > 0
            ? { leading: <AvatarStack users={invitees} size={32} max={2} />, subtitle: names }
            : { icon: UserRoundPlus, subtitle: t('eventForm.invitees.none') })}
          title={t('eventForm.invitees.label')}
          onPress={() => setSheet('invitees')}
        />
        {groups.length > 0 && (
          <ListRow
            leading={<IconTile icon={UsersRound} groupColor={group?.color} />}
            title={t('groups.one')}
            subtitle={group?.name ?? t('eventForm.group.none')}
            onPress={() => setSheet('group')}
          />
        )}
        {group && (
          <SwitchRow
            icon={UserRoundCheck}
            title={t('company.team.whole')}
            subtitle={t(draft.wholeGroup ? 'company.team.wholeOn' : 'company.team.wholeOff')}
            value={draft.wholeGroup}
            onChange={(wholeGroup) => change({ wholeGroup })}
          />
        )}
        <ListRow
          icon={audienceIcons[audience]}
          title={t('eventForm.visibility.label')}
          subtitle={t(`eventForm.visibility.${audience}.short`)}
          onPress={() => setSheet('visibility')}
        />
        {audience === 'public-request' && (
          <SwitchRow
            icon={Eye}
            title={t('company.meetup.showHost')}
            subtitle={t(
              draft.showHost ? 'company.meetup.showHostOn' : 'company.meetup.showHostOff',
            )}
            value={draft.showHost}
            onChange={(showHost) => change({ showHost })}
          />
        )}
        <PlacesRow {...parts} />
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
            lockedIds={draft.wholeGroup && group && !event ? group.memberIds : guestIds}
            others={draft.original?.guests}
            onChange={(inviteeIds) => change({ inviteeIds })}
          />
        </Sheet>
      )}
      {sheet === 'group' && (
        <GroupChoiceSheet
          groups={groups}
          selectedId={draft.groupId}
          onSelect={(id) => pick(choose(id))}
          onClose={close}
        />
      )}
      {sheet === 'visibility' && (
        <VisibilitySheet
          selected={audience}
          onSelect={(visibility) => pick({ visibility })}
          onClose={close}
        />
      )}
    </Field>
  );
}
