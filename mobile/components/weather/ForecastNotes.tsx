import type { EventForecast } from '@debei/core/schemas/weather';
import type { HintKind } from '@debei/core/weather/hint';
import type { LucideIcon } from 'lucide-react-native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/tokens';

const HINT_LOOKS: Record<HintKind, { icon: LucideIcon; tone?: Tone }> = {
  storm: { icon: Zap, tone: 'danger' },
  ice: { icon: TriangleAlert, tone: 'danger' },
  snow: { icon: Snowflake },
  rain: { icon: Umbrella },
  heat: { icon: ThermometerSun },
  frost: { icon: ThermometerSnowflake },
};

interface Props {
  forecast: EventForecast;
}

/** The card's foot: the hint, whose forecast it is and how old. */
export function ForecastNotes({ forecast: { hint, credit, fetchedAt } }: Props) {
  const { t } = useTranslation();
  const { time } = useFormat();
  return (
    <>
      {hint && credit && <Hint {...hint} />}
      <View style={styles.lastLine}>
        {credit ? <Credit {...credit} /> : hint && <Hint {...hint} />}
        <Text variant="caption" color="softInk" style={styles.age}>
          {t('weather.fetchedAt', { time: time(fetchedAt) })}
        </Text>
      </View>
    </>
  );
}

function Hint({ kind, from }: NonNullable<EventForecast['hint']>) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = from && format.time(from);
  const label = time
    ? t(`weather.hintFrom.${kind}`, { time, hour: parseInt(time, 10) })
    : t(`weather.hint.${kind}`);
  return <Tag label={label} {...HINT_LOOKS[kind]} />;
}

function Credit({ text, url }: NonNullable<EventForecast['credit']>) {
  const words = (
    <Text variant="caption" color="softInk" style={url ? styles.underlined : styles.credit}>
      {text}
    </Text>
  );
  if (!url) return words;
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(url)}
      style={[styles.credit, styles.link]}
    >
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  age: { marginStart: 'auto' },
  credit: { flexShrink: 1 },
  // The target reaches into the card's gap and padding, so that one small line stays small.
  link: {
    marginTop: -space.md,
    paddingTop: space.md,
    marginBottom: -space.lg,
    paddingBottom: space.lg,
  },
  underlined: { textDecorationLine: 'underline' },
});
