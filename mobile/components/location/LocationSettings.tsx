import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/useMe';
import type { LocationChoiceProps } from './LocationChoice';
import { LocationSheet } from './LocationSheet';
import { useOrigin } from './useOrigin';

/** A row, for a `RowGroup`, that names the location mode and changes it. */
export function LocationSettings(choice: LocationChoiceProps) {
  const { t } = useTranslation();
  const { locationMode, homeTown } = useMe();
  const { trouble } = useOrigin();
  const [open, setOpen] = useState(false);
  const modes = {
    device: trouble ? t(`location.trouble.${trouble}`) : t('location.device.title'),
    home: homeTown ? t('location.home.named', { town: homeTown }) : t('location.unset'),
    off: t('location.off.title'),
  };
  return (
    <>
      <ListRow
        icon={Navigation}
        title={t('location.title')}
        subtitle={modes[locationMode]}
        onPress={() => setOpen(true)}
      />
      {open && <LocationSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
