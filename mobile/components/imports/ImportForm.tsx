import { FILE_TOO_LARGE, sourceOfFile } from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import type { ImportOptions } from '@debei/core/schemas/imports';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { fileRefusalOf, usePreviewImportMutation } from '@/api/imports';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useServices } from '@/context/ServicesContext';
import { resolverFor } from '@/forms/resolverFor';
import { useWrite } from '@/hooks/useWrite';
import type { PickedDocument } from '@/services/types';
import { EventDefaults } from './EventDefaults';
import { FileField } from './FileField';
import { useReasonText } from './useReasonText';

export function ImportForm(start: Pick<ImportOptions, 'kind'>) {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useServices();
  const reasonText = useReasonText();
  const write = useWrite();
  const [previewImport] = usePreviewImportMutation();
  const scrollRef = useRef<ScrollView>(null);
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [fileError, setFileError] = useState<string>();
  const { control, formState, getValues, setValue, setError, handleSubmit } =
    useForm<ImportOptions>({
      defaultValues: { ...start, source: '', placeId: null, category: null },
      resolver: resolverFor((schemas) => schemas.importOptions),
    });
  const { field: kind } = useController({ control, name: 'kind' });

  function refuseFile(message: string): void {
    setFileError(message);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function choose(): Promise<void> {
    const picked = await documents.pick().catch(() => refuseFile(t('imports.unopened')));
    if (!picked) return;
    const source = getValues('source');
    if (!source?.trim() || (file && source === sourceOfFile(file.name))) {
      setValue('source', sourceOfFile(picked.name), { shouldValidate: formState.isSubmitted });
    }
    setFile(picked);
    setFileError(undefined);
  }

  async function preview({ size, read }: PickedDocument, options: ImportOptions): Promise<void> {
    if (size > LIMITS.importBytes) return refuseFile(reasonText(FILE_TOO_LARGE));
    const bytes = await read().catch(() => refuseFile(t('imports.unopened')));
    if (!bytes) return;
    await write(() => previewImport({ file: bytes, options }), {
      onSuccess: ({ id }) =>
        router.push({ pathname: '/curator/import', params: { run: id, kind: options.kind } }),
      onError(error) {
        const [reason, placeError] = [fileRefusalOf(error), error.fields?.placeId];
        if (reason) refuseFile(reasonText(reason));
        if (placeError) setError('placeId', { message: placeError });
        return Boolean(reason ?? placeError);
      },
    });
  }

  function submit(): void {
    if (!file) return refuseFile(t('imports.noFile'));
    setFileError(undefined);
    void handleSubmit((options) => preview(file, options))();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader title={t('imports.title')} fallback="/curator" />}
      footer={
        <Button label={t('imports.preview')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <Segmented
        label={t('imports.kind')}
        hideLabel
        options={[
          { value: 'events', label: t('imports.events.label'), icon: CalendarDays },
          { value: 'places', label: t('imports.places.label'), icon: MapPin },
        ]}
        value={kind.value}
        onChange={(value) => {
          kind.onChange(value);
          setFileError(undefined);
        }}
      />
      <FileField
        file={file}
        formats={t(`imports.${kind.value}.formats`)}
        hint={t(`imports.${kind.value}.columns`)}
        error={fileError}
        onPress={() => void choose()}
      />
      {kind.value === 'events' && <EventDefaults control={control} />}
    </Screen>
  );
}
