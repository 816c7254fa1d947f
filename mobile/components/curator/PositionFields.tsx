import { parseDegrees, splitDegrees, writeDegrees } from '@debei/core/degrees';
import type { Position } from '@debei/core/distance';
import { isFarFromRegion } from '@debei/core/region/towns';
import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TownSheet } from '@/components/location/TownSheet';
import { MiniMap } from '@/components/map/MiniMap';
import { PositionSheet } from '@/components/map/PositionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { useFieldErrorText } from '@/hooks/useErrorText';
import type { Motif } from '@/theme/motifs';
import { space } from '@/theme/tokens';
import type { PlaceFormState } from './useSavePlace';

const AXES = ['lat', 'lng'] as const;

interface Props {
  form: PlaceFormState;
  motif: Motif;
}

/** A position by town, by a tap on the map, or typed. */
export function PositionFields({ form: { control, setValue }, motif }: Props) {
  const { t } = useTranslation();
  const errorText = useFieldErrorText();
  const [sheet, setSheet] = useState<'town' | 'map'>();
  const close = (): void => setSheet(undefined);
  const [lat, lng] = useWatch({ control, name: AXES });
  const typed = { lat: parseDegrees(lat), lng: parseDegrees(lng) };
  const position = Number.isNaN(typed.lat + typed.lng) || isFarFromRegion(typed) ? null : typed;

  function fill(latitude: string, longitude: string): void {
    setValue('lat', latitude, { shouldDirty: true, shouldValidate: true });
    setValue('lng', longitude, { shouldDirty: true, shouldValidate: true });
  }

  function choose(chosen: Position): void {
    fill(writeDegrees(chosen.lat), writeDegrees(chosen.lng));
    close();
  }

  return (
    <Card>
      <SectionHeading inCard title={t('curator.place.position')} />
      {position && <MiniMap position={position} motif={motif} />}
      <View style={[styles.pair, styles.wrapping]}>
        {(['town', 'map'] as const).map((way) => (
          <Button
            key={way}
            compact
            variant="secondary"
            icon={way === 'town' ? House : MapPinned}
            label={t(`curator.place.by.${way}`)}
            onPress={() => setSheet(way)}
            style={styles.button}
          />
        ))}
      </View>
      <View style={styles.pair}>
        {AXES.map((name) => (
          <View key={name} style={styles.half}>
            <Controller
              control={control}
              name={name}
              render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
                <TextField
                  ref={ref}
                  label={t(`curator.place.${name}`)}
                  inputMode="decimal"
                  value={value}
                  onChangeText={(text) => {
                    const pasted = Math.abs(text.length - value.length) > 1 && splitDegrees(text);
                    if (pasted) fill(...pasted);
                    else onChange(text);
                  }}
                  onBlur={onBlur}
                  error={errorText(error?.message)}
                />
              )}
            />
          </View>
        ))}
      </View>
      {sheet === 'town' && (
        <TownSheet title={t('curator.place.by.town')} onClose={close} onSelect={choose} />
      )}
      {sheet === 'map' && (
        <PositionSheet start={position} motif={motif} onChoose={choose} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  half: { flex: 1 },
});
