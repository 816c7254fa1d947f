import { skipToken } from '@reduxjs/toolkit/query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { dateKey, weatherApi } from '@/api/weather';
import { Tag } from '@/components/ui/Tag';
import { useIsPast } from '@/hooks/useIsPast';
import { degreesText, skyIcon, spokenText } from './presentation';
import { useForecastPhase } from './useForecastPhase';
import { chipKey, ChipRequests, WeatherChips, type ChipEvent } from './WeatherChips';

interface Props extends ChipEvent {
  style?: StyleProp<ViewStyle>;
}

/**
 * Sky and temperature on an event's card, or nothing. A list wraps its rows in `WeatherChips`;
 * a card that stands alone asks for itself.
 */
export function WeatherChip(props: Props) {
  const isListed = use(ChipRequests).has(dateKey(props));
  const phase = useForecastPhase(props);
  if (phase !== 'open' || !chipKey(props)) return null;
  const reading = <Reading {...props} />;
  return isListed ? reading : <WeatherChips pages={[{ items: [props] }]}>{reading}</WeatherChips>;
}

function Reading({ style, ...event }: Props) {
  const { t } = useTranslation();
  const request = use(ChipRequests).get(dateKey(event));
  const key = chipKey(event);
  // The last reply bridges a change of the list. Matching by place and hour makes that safe.
  const { forecast } = weatherApi.endpoints.weatherChips.useQueryState(request ?? skipToken, {
    selectFromResult: ({ data }) => ({
      forecast: data?.items.find(({ eventKey }) => eventKey === key),
    }),
  });
  const hasExpired = useIsPast(forecast?.expiresAt ?? null);
  if (!forecast || hasExpired) return null;
  return (
    <View accessible role="img" aria-label={spokenText(t, forecast)} style={style}>
      <Tag tone="neutral" icon={skyIcon(forecast)} label={degreesText(forecast)} />
    </View>
  );
}
