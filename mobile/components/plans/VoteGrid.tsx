import { leadingOption } from '@debei/core/poll';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { answerLooks } from '@/components/event/answerLooks';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { TIGHT_FONT_SCALE } from '@/theme/tokens';

/** People down the side and days along the top, with the leading day tinted. */
export function VoteGrid({
  event,
  onOpen,
}: {
  event: EventDetail;
  onOpen: (person: Person) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { occurrences: options, voters } = event;
  const leading = leadingOption(options);
  const cellOf = (option: (typeof options)[number]) => [
    styles.cell,
    option === leading && styles.leading,
  ];

  const spoken = ({ displayName, votes }: (typeof voters)[number]): string =>
    options.reduce((words, { occurrenceDate }, index) => {
      const vote = votes[index];
      return vote
        ? `${words}; ${format.longDate(occurrenceDate)}: ${t(`vocabulary.answer.${vote}`)}`
        : words;
    }, displayName);

  return (
    <Card flush>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        <View style={styles.row}>
          <View style={styles.name}>
            <Text variant="label" color="softInk" style={styles.fill}>
              {t('plans.poll.grid')}
            </Text>
          </View>
          {options.map((option) => (
            <View key={option.occurrenceDate} style={cellOf(option)}>
              <Text variant="caption" color="softInk" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                {format.shortWeekday(option.occurrenceDate)}
              </Text>
              <Text variant="heading" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                {Number(option.occurrenceDate.slice(8))}
              </Text>
              <Text
                variant="caption"
                weight="bold"
                color="accent"
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {format.shortMonth(option.occurrenceDate).toUpperCase()}
              </Text>
            </View>
          ))}
        </View>
        {voters.map((voter) => (
          <Touchable
            key={voter.id}
            aria-label={spoken(voter)}
            onPress={() => onOpen(voter)}
            style={[styles.row, styles.ruled]}
          >
            <View style={styles.name}>
              <Avatar user={voter} size={28} />
              <Text variant="label" numberOfLines={2} style={styles.fill}>
                {voter.displayName}
              </Text>
            </View>
            {options.map((option, index) => {
              const vote = voter.votes[index];
              return (
                <View key={option.occurrenceDate} style={cellOf(option)}>
                  {vote && <Icon {...answerLooks[vote]} size={20} strokeWidth={2.6} />}
                </View>
              );
            })}
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  name: {
    flexGrow: 1,
    width: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  cell: {
    width: 42,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  leading: { backgroundColor: colors.accentTint },
  fill: { flex: 1, minWidth: 0 },
}));
