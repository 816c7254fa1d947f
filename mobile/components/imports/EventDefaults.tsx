import type { ImportOptions } from '@debei/core/schemas/imports';
import { CATEGORIES } from '@debei/core/vocabulary';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetImportSourcesQuery } from '@/api/imports';
import { PlacePicker } from '@/components/eventForm/PlacePicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFieldErrorText } from '@/hooks/useErrorText';
import { categoryMotifs } from '@/theme/motifs';

export function EventDefaults({ control }: { control: Control<ImportOptions> }) {
  const { t } = useTranslation();
  const errorText = useFieldErrorText();
  const sources = useGetImportSourcesQuery().data?.items ?? [];
  const { field: source } = useController({ control, name: 'source' });
  const place = useController({ control, name: 'placeId' });
  const { field: category } = useController({ control, name: 'category' });
  return (
    <>
      <FormTextField
        control={control}
        name="source"
        label={t('imports.source')}
        placeholder={t('imports.sourceExample')}
        hint={t('imports.sourceHint')}
      />
      {sources.length > 0 && (
        <ChipRow role="group" aria-label={t('imports.earlierSources')}>
          {sources.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === source.value}
              onPress={() => source.onChange(name)}
            />
          ))}
        </ChipRow>
      )}
      <PlacePicker
        label={t('imports.defaultPlace')}
        optional
        value={place.field.value ?? null}
        error={errorText(place.fieldState.error?.message)}
        onChange={place.field.onChange}
      />
      <ChoiceChips
        label={t('imports.defaultCategory')}
        hint={t('imports.defaultsHint')}
        optional
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`vocabulary.category.${value}`),
          icon: categoryMotifs[value].icon,
        }))}
        value={category.value ?? null}
        onChange={(value) => category.onChange(value === category.value ? null : value)}
      />
    </>
  );
}
