import { LIMITS } from '@debei/core/limits';
import { dotted } from '@debei/core/text';
import Armchair from 'lucide-react-native/icons/armchair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { DraftProps } from './useDraft';

/** Sums up how many may come and whom they may bring, and opens the sheet that sets both. */
export function PlacesRow({ draft: { capacity, maxCompanions }, change, errorOf }: DraftProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        icon={Armchair}
        title={t('plans.places.label')}
        subtitle={dotted(
          capacity ? t('plans.places.count', { count: capacity }) : t('plans.places.unlimited'),
          maxCompanions > 0 && t('plans.companions.upTo', { count: maxCompanions }),
        )}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('plans.places.label')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <TextField
          optional
          label={t('plans.places.capacity')}
          hint={t('plans.places.capacityHint')}
          error={errorOf('capacity')}
          placeholder={t('plans.places.unlimited')}
          inputMode="numeric"
          value={String(capacity ?? '')}
          onChangeText={(text) =>
            change({ capacity: Number(text.replace(/\D/g, '').slice(0, 6)) || null })
          }
        />
        <ChoiceChips<number>
          label={t('plans.companions.allowed')}
          options={Array.from({ length: LIMITS.companions + 1 }, (_, value) => ({
            value,
            label: value > 0 ? `+${value}` : t('plans.companions.none'),
          }))}
          value={maxCompanions}
          onChange={(value: number) => change({ maxCompanions: value })}
        />
      </Sheet>
    </>
  );
}
