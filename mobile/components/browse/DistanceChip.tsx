import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useOrigin } from '@/components/location/useOrigin';
import { useFormat } from '@/hooks/useFormat';
import { SheetChip } from './SheetChip';

interface Props {
  value: number | null;
  onChange: (maxKm: number | null) => void;
}

/** Hidden while there is nowhere to measure from. */
export function DistanceChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { origin } = useOrigin();
  if (!origin) return null;
  return (
    <SheetChip
      icon={Radar}
      label={t('discover.filters.distance')}
      value={value ? t('discover.distance.within', { distance: format.distance(value) }) : null}
    >
      {({ DistanceSheet }, close) => (
        <DistanceSheet origin={origin} value={value} onChange={onChange} onClose={close} />
      )}
    </SheetChip>
  );
}
