import type { NewsIcon, NewsItem } from '@debei/core/schemas/news';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { howLongAgo } from '@/components/chat/list/howLongAgo';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { ChangeLines } from './ChangeLines';
import { NewsAnswers } from './NewsAnswers';

const LOOKS: Record<NewsIcon, { icon: LucideIcon; tone?: Tone }> = {
  invitation: { icon: MailOpen },
  person: { icon: UserPlus },
  group: { icon: Users },
  change: { icon: CalendarClock },
  confirmed: { icon: CalendarCheck, tone: 'positive' },
  cancelled: { icon: CalendarOff, tone: 'danger' },
  reminder: { icon: AlarmClock },
  info: { icon: Info },
};

export function NewsRow({ item, isNew }: { item: NewsItem; isNew: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { actor, changes, detail, quote, eventId, question } = item;
  const open = (): void => router.navigate(item.path as Href);
  return (
    <Card compact testID="news-row">
      <Touchable onPress={open} style={styles.summary}>
        {/* A newer server may know icons that this version of the app does not. */}
        {actor ? (
          <Avatar user={actor} size={40} />
        ) : (
          <IconTile size={40} {...(LOOKS[item.icon] ?? LOOKS.info)} />
        )}
        <View style={styles.fill}>
          <View style={styles.head}>
            <Text variant="strong" numberOfLines={3} style={styles.fill}>
              {item.title}
            </Text>
            <View style={styles.stamp}>
              <Text variant="caption" color={isNew ? 'accent' : 'softInk'}>
                {howLongAgo(format, item.createdAt)}
              </Text>
              {isNew && <View role="img" aria-label={t('news.new')} style={styles.dot} />}
            </View>
          </View>
          <Text variant="small">{item.body}</Text>
          {detail && changes.length === 0 ? (
            <Text variant="small" color="softInk">
              {detail}
            </Text>
          ) : null}
          <ChangeLines changes={changes} />
          {quote ? (
            <View style={styles.quote}>
              <Text variant="small">{quote}</Text>
            </View>
          ) : null}
        </View>
      </Touchable>
      {eventId && question && <NewsAnswers {...item} eventId={eventId} question={question} />}
      {item.canVote && <Button variant="secondary" label={t('plans.poll.vote')} onPress={open} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  fill: { flex: 1, minWidth: 0 },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 3 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  quote: {
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.ground,
  },
}));
