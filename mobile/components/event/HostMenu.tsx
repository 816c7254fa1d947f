import type { EventDetail } from '@debei/core/schemas/event';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupSheet } from '@/components/groups/GroupSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { CancelSheet } from './CancelSheet';
import { isHosting, isOpen } from './standing';
import { useHostActions } from './useHostActions';

/** One row that opens the rarer tools in a sheet. */
export function HostMenu({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const actions = useHostActions(event);
  const [sheet, setSheet] = useState<'menu' | 'group' | 'cancel' | null>(null);
  const close = (): void => setSheet(null);
  const open = isOpen(event);

  const tools = [
    open && {
      icon: Unlink,
      title: t('event.tools.resetLinks.label'),
      act: actions.resetLinks,
    },
    isHosting(event) &&
      !event.group &&
      event.attendees.length > 1 && {
        icon: UsersRound,
        title: t('company.team.fromGuests'),
        act: () => setSheet('group'),
      },
    open && {
      icon: Ban,
      danger: true,
      title: t(`event.tools.${event.recurrence === 'weekly' ? 'cancelSeries' : 'cancel'}.label`),
      act: () => setSheet('cancel'),
    },
    !(open && isHosting(event)) && {
      icon: Trash,
      danger: true,
      title: t('event.tools.delete.label'),
      act: actions.deleteEvent,
    },
  ].filter((tool) => tool !== false);

  const rows = tools.map(({ act, ...tool }) => (
    <ListRow
      key={tool.title}
      {...tool}
      chevron={false}
      onPress={() => {
        close();
        act();
      }}
    />
  ));

  return (
    <>
      {rows.length === 1 ? (
        rows
      ) : (
        <ListRow
          icon={Ellipsis}
          title={t('event.tools.more')}
          subtitle={open ? t('event.tools.moreHint') : undefined}
          onPress={() => setSheet('menu')}
        />
      )}
      {sheet === 'menu' && (
        <Sheet title={event.title} onClose={close}>
          <RowGroup>{rows}</RowGroup>
        </Sheet>
      )}
      {sheet === 'group' && <GroupSheet guestsOf={event} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet event={event} onClose={close} />}
    </>
  );
}
