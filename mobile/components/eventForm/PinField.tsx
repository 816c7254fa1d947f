import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionSheet } from '@/components/map/PositionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { categoryMotifs } from '@/theme/motifs';
import type { DraftProps } from './useDraft';
import type { Where } from './useWhere';

/** An address is only placed by its town, so its host can point at the very spot. */
export function PinField({ draft, change, where }: Omit<DraftProps, 'errorOf'> & { where: Where }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { position, category } = draft;
  return (
    <>
      <ChipRow wrap>
        <Chip
          icon={MapPinned}
          label={t(position ? 'eventForm.place.movePin' : 'eventForm.place.setPin')}
          onPress={() => setOpen(true)}
        />
        {position && (
          <Chip label={t('eventForm.place.removePin')} onPress={() => change({ position: null })} />
        )}
      </ChipRow>
      {isOpen && (
        <PositionSheet
          start={position}
          around={where.position}
          motif={categoryMotifs[category]}
          onChoose={(chosen) => {
            change({ position: chosen });
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
