import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Origin } from '@/store/origin';
import { FilterSheet, type FilterProps } from './FilterSheet';
import { StepSlider } from './StepSlider';

/** Finer where people walk or cycle. The last stop is no limit at all. */
const STOPS_KM = [1, 2, 5, 10, 15, 20, 30, 40, 50, null] as const;

export function DistanceSheet({
  origin,
  value,
  ...sheet
}: FilterProps<number | null> & { origin: Origin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [km, setKm] = useState(value);
  const title = t('discover.filters.distance');
  const inWords = km
    ? t('discover.distance.within', { distance: format.distance(km) })
    : t('discover.distance.any');

  return (
    <FilterSheet {...sheet} title={title} draft={km} none={null}>
      <Card>
        <View>
          <Text variant="subtitle" align="center">
            {inWords}
          </Text>
          <Text variant="small" color="softInk" align="center">
            {t(`discover.distance.${origin.source}`, { town: origin.town })}
          </Text>
        </View>
        <View>
          <StepSlider
            label={title}
            valueText={inWords}
            step={STOPS_KM.findIndex((stop) => stop === km)}
            lastStep={STOPS_KM.length - 1}
            onChange={(step) => setKm(STOPS_KM[step] ?? null)}
          />
          <View aria-hidden style={styles.ends}>
            <Text variant="caption" color="softInk">
              {format.distance(STOPS_KM[0])}
            </Text>
            <Text variant="caption" color="softInk">
              {t('discover.distance.all')}
            </Text>
          </View>
        </View>
      </Card>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
