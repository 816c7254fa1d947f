import { LIMITS } from '@debei/core/limits';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Group } from '@debei/core/schemas/group';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateGroupMutation,
  useEditGroupMutation,
  useGetGroupsQuery,
  useGroupFromGuestsMutation,
} from '@/api/groups';
import { PeoplePicker } from '@/components/people/PeoplePicker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useChanges } from '@/forms/changes';
import { resolverFor } from '@/forms/resolverFor';
import { useClientId } from '@/hooks/useClientId';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';
import { ColorField } from './ColorField';

const { green, blue, purple } = GROUP_COLORS;
/** The first ones are those that stand furthest from the calendar's own colours. */
const DEFAULT_COLORS = [green, blue, purple, ...Object.values(GROUP_COLORS)];

const unusedColor = (groups: readonly Group[]): string =>
  DEFAULT_COLORS.find((color) => groups.every((group) => group.color !== color)) ?? green;

interface Props {
  /** Left out, the sheet makes a new one. */
  group?: Group;
  /** The new group is for this event's guests. */
  guestsOf?: EventDetail;
  onClose: () => void;
}

export function GroupSheet({ group, guestsOf, onClose }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const { data: groups = [] } = useGetGroupsQuery();
  const clientId = useClientId();
  const [create] = useCreateGroupMutation();
  const [createFromGuests] = useGroupFromGuestsMutation();
  const [edit] = useEditGroupMutation();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [blank] = useState({ name: '', color: unusedColor(groups) });
  const stored = group ? { name: group.name, color: group.color } : blank;
  const form = useForm({
    resolver: resolverFor((schemas) => schemas.groupLook),
    defaultValues: stored,
  });
  const { control, formState, handleSubmit } = form;
  const changesIn = useChanges(form, stored);
  const close = useGuardedClose(formState.isDirty || memberIds.length > 0, onClose);

  function openNew({ id }: Group): void {
    onClose();
    showToast({ message: t('company.team.invited'), tone: 'positive' });
    router.push(`/groups/${id}`);
  }

  const submit = handleSubmit((look) =>
    guestsOf
      ? write(() => createFromGuests({ ...look, eventId: guestsOf.id, clientId }), {
          onSuccess: openNew,
        })
      : write(
          () =>
            group
              ? edit({ id: group.id, ...changesIn(look) })
              : create({ ...look, memberIds, clientId }),
          {
            onSuccess: onClose,
          },
        ),
  );

  return (
    <Sheet
      tall={!group && !guestsOf}
      title={t(group ? 'groups.edit' : 'groups.new')}
      onClose={close}
      footer={
        <Button
          label={t(group ? 'common.save' : 'groups.create')}
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        limit={LIMITS.groupName}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      {guestsOf && (
        <Text variant="small" color="softInk">
          {t('company.team.fromGuestsText')}
          {guestsOf.recurrence === 'weekly' && ` ${t('company.team.fromGuestsSeries')}`}
        </Text>
      )}
      {!group && !guestsOf && (
        <Field optional label={t('groups.members')}>
          <PeoplePicker friendsOnly selectedIds={memberIds} onChange={setMemberIds} />
        </Field>
      )}
    </Sheet>
  );
}
