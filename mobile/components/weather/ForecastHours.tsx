import type { WeatherHour } from '@debei/core/schemas/weather';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/themedStyles';
import { chanceText, degreesText, skyIcon, spokenText } from './presentation';

const MOST_IN_ONE_ROW = 4;

interface Props {
  hours: WeatherHour[];
}

export function ForecastHours({ hours }: Props) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const styles = useStyles();
  const spoken = (hour: WeatherHour): string =>
    [time(hour.at), spokenText(t, hour), chanceText(t, hour)].filter(Boolean).join(', ');
  return (
    <View style={styles.tiles}>
      {hours.map((hour) => (
        <View
          key={hour.at}
          accessible
          role="img"
          aria-label={spoken(hour)}
          style={[styles.tile, hours.length > MOST_IN_ONE_ROW && styles.threeInARow]}
        >
          <Text variant="small" color="softInk">
            {time(hour.at)}
          </Text>
          <View style={styles.reading}>
            <Icon icon={skyIcon(hour)} size={16} />
            <Text variant="label" weight="bold">
              {degreesText(hour)}
            </Text>
          </View>
          {hour.precipProb !== null && (
            <Text variant="small" color="softInk">
              {t('weather.percent', { percent: hour.precipProb })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.ground,
  },
  threeInARow: { minWidth: '30%', maxWidth: '32.5%' },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
