import type { ImportFormValues } from '@debei/core/schemas/imports';
import type { Source } from '@debei/core/schemas/sources';
import { matchesSearch, searchText, searchWords } from '@debei/core/text';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSourcesQuery } from '@/api/sources';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';

const SUGGESTED = 12;

interface Props {
  control: Control<ImportFormValues>;
  isFile: boolean;
  onPick: (source: Source) => void;
}

/** Whose programme it is. For a file it suggests the sources that had files before. */
export function SourceField({ control, isFile, onPick }: Props) {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: 'source' }) ?? '';
  const known = (useSourcesQuery().data ?? []).filter(
    ({ name, address }) =>
      isFile && !address && matchesSearch(searchText(name), searchWords(typed)),
  );
  return (
    <>
      <FormTextField
        optional
        control={control}
        name="source"
        label={t('imports.source')}
        placeholder={t('imports.sourceExample')}
        hint={isFile ? t('imports.sourceHint') : undefined}
      />
      {known.length > 0 && (
        <ChipRow role="group" aria-label={t('imports.earlierSources')}>
          {known.slice(0, SUGGESTED).map((source) => (
            <Chip
              key={source.id}
              label={source.name}
              selected={source.name === typed}
              onPress={() => onPick(source)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
