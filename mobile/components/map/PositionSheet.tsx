import type { Position } from '@debei/core/distance';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlacePinsQuery } from '@/api/places';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Motif } from '@/theme/motifs';
import { PinMap } from './PinMap';

interface Props {
  start: Position | null;
  /** Where the map opens. */
  around?: Position | null;
  motif: Motif;
  onChoose: (position: Position) => void;
  onClose: () => void;
}

export function PositionSheet({ start, around = start, motif, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(start);
  const venues = usePlacePinsQuery({}).data?.items;
  const label = t('curator.place.here');
  const pins = useMemo(
    () =>
      position
        ? [{ ...position, id: `${position.lat},${position.lng}`, count: 1, motif, label }]
        : [],
    [position, motif, label],
  );

  return (
    <Sheet
      scroll={false}
      title={t('curator.place.by.map')}
      onClose={onClose}
      toolbar={
        <Text variant="small" color="softInk">
          {t('curator.place.mapHint')}
        </Text>
      }
      footer={
        <Button
          label={t('curator.place.usePosition')}
          disabled={!position}
          onPress={() => position && onChoose(position)}
        />
      }
    >
      <PinMap
        pins={pins}
        venues={venues}
        around={around}
        counts="places"
        selectedId={null}
        onTap={setPosition}
      />
    </Sheet>
  );
}
