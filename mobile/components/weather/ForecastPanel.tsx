import type { Outing } from '@debei/core/weather/coverage';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { size, space } from '@/theme/tokens';
import { ForecastHeadline } from './ForecastHeadline';
import { ForecastHours } from './ForecastHours';
import { ForecastNotes } from './ForecastNotes';
import { useForecastState, type WeatherQuery } from './useForecastState';

interface Props {
  query: WeatherQuery;
  outing: Outing;
  onRetry: () => void;
}

/** The weather card in each of its states. */
export function ForecastPanel({ query, outing, onRetry }: Props) {
  const { t } = useTranslation();
  const state = useForecastState(query, outing);
  const [expanded, setExpanded] = useState(false);
  if (state.status === 'hidden') return null;
  if (state.status === 'unavailable' && state.outage === 'permanent') {
    return (
      <View role="region" aria-label={t('weather.name')} style={styles.quietLine}>
        <Icon icon={CloudOff} size={16} color="softInk" />
        <Text variant="small" color="softInk" style={styles.words}>
          {t('weather.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Card role="region" aria-label={t('weather.name')}>
      {state.status === 'loading' && <Loading />}
      {state.status === 'unavailable' && <Unavailable query={query} onRetry={onRetry} />}
      {state.status === 'ok' && (
        <>
          <ForecastHeadline
            forecast={state}
            allDay={outing.allDay}
            expanded={expanded}
            onToggle={() => setExpanded(!expanded)}
          />
          {expanded && <ForecastHours hours={state.hours} />}
          <ForecastNotes forecast={state} />
        </>
      )}
    </Card>
  );
}

function Loading() {
  const { t } = useTranslation();
  return (
    <>
      <View accessible role="progressbar" aria-label={t('weather.loading')} style={styles.row}>
        <Skeleton width={40} height={40} radius={20} />
        <Skeleton width={40} height={28} />
        <View style={styles.bars}>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={12} />
        </View>
      </View>
      <Skeleton width="40%" height={12} style={styles.footBar} />
    </>
  );
}

function Unavailable({ query, onRetry }: Omit<Props, 'outing'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const errorText = useErrorText();
  const cause = query.error ? errorText(query.error) : t('weather.willRetry');
  return (
    <View style={styles.failure}>
      <View style={[styles.row, styles.message]}>
        <Icon icon={CloudOff} size={32} color="softInk" />
        <View style={styles.words}>
          <Text variant="strong">{t('weather.unavailable')}</Text>
          <Text variant="small" color="softInk">
            {online ? cause : t('weather.offline')}
          </Text>
        </View>
      </View>
      <Button
        compact
        variant="secondary"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  quietLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  bars: { flex: 1, gap: space.sm },
  footBar: { marginVertical: 2 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  message: { flexGrow: 1, flexBasis: 180 },
  words: { flex: 1 },
});
