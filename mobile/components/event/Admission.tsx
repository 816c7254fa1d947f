import { doorsAt } from '@debei/core/admission';
import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { effectiveEnd } from '@debei/core/time';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsPast } from '@/hooks/useIsPast';
import { space } from '@/theme/tokens';

/** Price, doors and the way to tickets, as far as they are known. */
export function Admission({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { free, soldOut, doorsMinutes, occurrence } = event;
  const price = event.price?.replace(/(\d) €/g, '$1\u00A0€');
  const isOver = useIsPast(effectiveEnd(occurrence));
  const ticketLink = isOver ? null : event.ticketLink;
  const host = ticketLink && new URL(ticketLink).hostname.replace(/^www\./, '');
  const terms = [soldOut && t('admission.soldOut'), free ? t('admission.free') : price].filter(
    Boolean,
  );
  const doors =
    doorsMinutes && !event.allDay
      ? t('admission.doorsAt', { time: format.time(doorsAt(occurrence.startAt, doorsMinutes)) })
      : null;
  const [lead = host, ...details] = [...terms, doors].filter(Boolean);
  if (!lead || event.status === 'cancelled') return null;

  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        <IconTile
          icon={lead === doors ? DoorOpen : Ticket}
          tone={soldOut ? 'danger' : 'accent'}
          size={52}
        />
        <View style={styles.words}>
          <Text variant="strong" color={soldOut ? 'danger' : 'ink'}>
            {lead}
          </Text>
          {details.length > 0 && (
            <Text variant="small" color="softInk">
              {dotted(...details)}
            </Text>
          )}
        </View>
      </View>
      {ticketLink ? (
        <Button
          compact
          variant="secondary"
          role="link"
          icon={ExternalLink}
          label={t('admission.tickets')}
          aria-label={t('admission.ticketsAt', { host })}
          onPress={() => void Linking.openURL(ticketLink)}
          style={styles.tickets}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  // The button takes a line of its own, and all of it, where the words need the room.
  facts: {
    flexGrow: 100,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  tickets: { flexGrow: 1 },
  words: { flex: 1 },
});
