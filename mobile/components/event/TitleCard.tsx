import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { isRunning, toInstant } from '@debei/core/time';
import { whereInWords } from '@debei/core/where';
import Ban from 'lucide-react-native/icons/ban';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useNow } from '@/hooks/useNow';
import { categoryMotifs } from '@/theme/motifs';
import { Admission } from './Admission';
import { WhenAndWhere } from './WhenAndWhere';

const visibilityIcons = { private: Lock, friends: Users };

export function TitleCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const distance = useDistanceText(event);
  const now = toInstant(useNow());
  const { category, visibility, occurrence } = event;
  const isCancelled = event.status === 'cancelled';
  const daysLeft = isCancelled ? 0 : event.occurrences.length;

  return (
    <Card>
      <View style={styles.tags}>
        {isCancelled && (
          <Tag
            tone="danger"
            icon={Ban}
            label={t(event.withdrawn ? 'sources.withdrawnTag' : 'event.tags.cancelled')}
          />
        )}
        {!isCancelled && !event.allDay && isRunning(occurrence, now) && (
          <Tag tone="positive" label={t('event.tags.onNow')} />
        )}
        <Tag icon={categoryMotifs[category].icon} label={t(`vocabulary.category.${category}`)} />
        {event.recommended && <Tag icon={Star} label={t('event.tags.recommended')} />}
        {event.recurrence === 'weekly' && (
          <Tag tone="neutral" icon={Repeat} label={t('invite.link.weekly')} />
        )}
        {event.meetup && <Tag icon={Handshake} label={t('company.meet.meetup')} />}
        {visibility !== 'public' && (
          <Tag
            tone="neutral"
            icon={visibilityIcons[visibility]}
            label={t(`event.tags.${visibility}`)}
          />
        )}
      </View>
      <Text variant="subtitle" level={1} selectable style={isCancelled && styles.struck}>
        {event.title}
      </Text>
      <WhenAndWhere
        optionCount={event.dateOptions.length > 0 ? daysLeft : undefined}
        when={{ ...occurrence, allDay: event.allDay }}
        where={dotted(whereInWords(event), distance)}
      />
      <Admission event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  struck: { textDecorationLine: 'line-through' },
});
