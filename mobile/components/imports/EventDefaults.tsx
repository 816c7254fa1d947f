import type { ImportOptions } from '@debei/core/schemas/imports';
import type { Category } from '@debei/core/vocabulary';
import { useTranslation } from 'react-i18next';
import { useCategoryOptions } from '@/components/curator/PickSheets';
import { PlacePicker } from '@/components/eventForm/PlacePicker';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface Props extends Pick<ImportOptions, 'placeId' | 'category'> {
  onPlace: (placeId: string | null) => void;
  onCategory: (category: Category | null) => void;
}

export function EventDefaults({ placeId = null, category = null, onPlace, onCategory }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <PlacePicker label={t('imports.defaultPlace')} optional value={placeId} onChange={onPlace} />
      <ChoiceChips
        label={t('imports.defaultCategory')}
        hint={t('imports.defaultsHint')}
        optional
        options={useCategoryOptions()}
        value={category}
        onChange={(value) => onCategory(value === category ? null : value)}
      />
    </>
  );
}

export function PicturesSwitch({
  value = false,
  onChange,
}: {
  value?: boolean;
  onChange: (value: boolean) => void;
}) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t('imports.pictures')}
      subtitle={t('imports.picturesHint')}
      value={value}
      onChange={onChange}
    />
  );
}
