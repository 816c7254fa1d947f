import type { Attendee } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

/** What the guest list says under a name, if anything. */
export function GuestMarks({ waitingPlace, companions, byHost, removed }: Partial<Attendee>) {
  const { t } = useTranslation();
  const marks = dotted(
    Boolean(waitingPlace) && t('plans.places.number', { number: waitingPlace }),
    Boolean(companions) && `+${companions}`,
    byHost && t('plans.entry.mark'),
    removed && t('event.guests.remove.mark'),
  );
  return marks ? (
    <Text variant="label" color="accent">
      {marks}
    </Text>
  ) : null;
}
