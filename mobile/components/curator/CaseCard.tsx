import { byId, distinct } from '@debei/core/collections';
import type { ReportCase } from '@debei/core/schemas/moderation';
import { dotted } from '@debei/core/text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideCaseMutation } from '@/api/curation';
import { PictureThumb } from '@/components/pictures/PictureThumb';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Description } from '@/components/event/Description';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { ButtonPair } from './ButtonPair';

const ICONS = { event: CalendarDays, message: MessageCircle, person: UserRound };

interface Props {
  reported: ReportCase;
  onAct: () => void;
}

export function CaseCard({ reported: { id, kind, subject, count, reports }, onAct }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const ask = useConfirmedWrite();
  const [decide] = useDecideCaseMutation();

  const dismiss = (): Promise<void> =>
    ask({
      title: t('curator.reports.dismiss.question', { count }),
      message: t('curator.reports.dismiss.text'),
      confirmLabel: t('curator.reports.dismiss.label'),
      send: () => decide({ id, remove: false, suspend: false }),
      done: t('curator.reports.dismiss.done'),
    });

  return (
    <Card testID="report-case" style={styles.card}>
      <View style={styles.tags}>
        <Tag icon={ICONS[kind]} label={t(`curator.reports.kind.${kind}`)} />
        {count > 1 && <Tag tone="danger" label={t('curator.reports.count', { number: count })} />}
      </View>
      {subject && (
        <View style={styles.subject}>
          <RowContent
            leading={<Avatar user={subject} size={kind === 'person' ? 64 : 40} />}
            title={subject.displayName}
            subtitle={dotted(
              `@${subject.username}`,
              subject.upheld > 0 && t('curator.reports.upheld', { count: subject.upheld }),
            )}
          />
        </View>
      )}
      {distinct(reports.map(({ text }) => text)).map((text) => (
        <View key={text} style={styles.quote}>
          <Text variant="caption" color="softInk">
            {t('curator.reports.asReported')}
          </Text>
          <Description text={text} />
        </View>
      ))}
      {[...byId(distinct(reports.map(({ picture }) => picture))).values()].map((picture) => (
        <PictureThumb key={picture.id} picture={picture} />
      ))}
      {reports.map((report) => (
        <View key={report.id}>
          <Text variant="label">
            {dotted(
              t(`safety.reason.${report.reason}`),
              format.when({ startAt: report.createdAt }),
            )}
          </Text>
          {report.note ? (
            <Text variant="small" color="softInk" selectable>
              {report.note}
            </Text>
          ) : null}
        </View>
      ))}
      <ButtonPair
        no={{ label: t('curator.reports.dismiss.label'), compact: true, onPress: dismiss }}
        yes={{ label: t('curator.reports.act'), compact: true, onPress: onAct }}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  card: { gap: space.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  subject: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  quote: { gap: 2, padding: space.md, borderRadius: radius.chip, backgroundColor: colors.sunken },
}));
