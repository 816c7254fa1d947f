import { eventPath } from '@debei/core/links/addresses';
import { isPoll } from '@debei/core/recurrence';
import type { EventDetail } from '@debei/core/schemas/event';
import type { InviteLink } from '@debei/core/schemas/invite';
import { dateWording } from '@debei/core/wording';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteLinkMutation } from '@/api/invites';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { serverOrigin } from '@/services/serverOrigin';
import { LinkSheet } from './LinkSheet';

/**
 * Shares an invitation, or with `plain` the event's own address, which answers nothing. `linkSheet`
 * shows the link itself, should the device neither share nor copy it.
 */
export function useShareLink(
  event: EventDetail,
  { plain = false } = {},
): { share: () => void; linkSheet: ReactNode } {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { sharing } = useServices();
  const write = useWrite();
  const [makeLink, { isLoading }] = useInviteLinkMutation();
  const [unshared, setUnshared] = useState<string | null>(null);

  async function handOver({ url }: Pick<InviteLink, 'url'>): Promise<void> {
    // An invitation opens at a series' next date, and the message may be read on another day.
    const next = (!plain && event.occurrences[0]) || event.occurrence;
    const when = dateWording(locale).when({ ...next, allDay: event.allDay });
    const message = isPoll(event)
      ? t('invite.pollMessage', { title: event.title })
      : t('invite.message', { title: event.title, when });
    try {
      if ((await sharing.shareLink({ url, message })) === 'copied')
        showToast({ message: t('invite.copied'), tone: 'positive' });
    } catch {
      setUnshared(url);
    }
  }

  return {
    share() {
      const day = event.recurrence === 'weekly' ? event.occurrence.occurrenceDate : null;
      if (plain) void handOver({ url: serverOrigin + eventPath(event.id, day) });
      else if (!isLoading) void write(() => makeLink(event.id), { onSuccess: handOver });
    },
    linkSheet: unshared && <LinkSheet url={unshared} onClose={() => setUnshared(null)} />,
  };
}
