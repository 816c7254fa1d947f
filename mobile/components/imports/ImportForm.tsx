import type { ImportFormValues, ImportRun, ImportTable } from '@debei/core/schemas/imports';
import type { ProgrammeOffer, Source } from '@debei/core/schemas/sources';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { RequestError } from '@/api/errors';
import { fileRefusalOf, usePreviewFetchedMutation, usePreviewImportMutation } from '@/api/imports';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { resolverFor } from '@/forms/resolverFor';
import { useWrite } from '@/hooks/useWrite';
import { ADDRESS_INPUT } from './addressInput';
import { ColumnsSheet } from './ColumnsSheet';
import { EventDefaults, PicturesSwitch } from './EventDefaults';
import { FileField } from './FileField';
import { SourceField } from './SourceField';
import { useFileChoice } from './useFileChoice';
import { useReasonText } from './useReasonText';

const WAYS = ['address', 'events', 'places'] as const;

interface Props {
  /** Events from an address, or a file of events or of places. */
  way: (typeof WAYS)[number];
  source?: Source;
  offer?: ProgrammeOffer;
}

const defaultsOf = ({
  name,
  placeId,
  category,
  mayUsePictures,
}: Source): Partial<ImportFormValues> => ({ source: name, placeId, category, mayUsePictures });

export function ImportForm({ way: firstWay, source, offer }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const [write, reasonText, choice] = [useWrite(), useReasonText(), useFileChoice()];
  const [previewImport] = usePreviewImportMutation();
  const [previewFetched] = usePreviewFetchedMutation();
  const scrollRef = useRef<ScrollView>(null);
  const [way, setWay] = useState(firstWay);
  const [refusal, setRefusal] = useState<string>();
  const [unclear, setUnclear] = useState<ImportTable>();
  const kind = way === 'places' ? way : 'events';
  const isUpload = way !== 'address' && !offer;

  const check = resolverFor((schemas) => schemas.importForm);
  const { control, formState, setValue, setError, reset, handleSubmit } = useForm<ImportFormValues>(
    {
      defaultValues: {
        address: offer?.address ?? '',
        source: offer?.name ?? '',
        ...(source && defaultsOf(source)),
      },
      resolver: (typed, ...rest) =>
        check({ ...typed, kind, address: way === 'address' ? typed.address : null }, ...rest),
    },
  );
  const values = useWatch({ control });

  function explain(error: RequestError): boolean {
    const { reason, table } = fileRefusalOf(error);
    if (error.fields?.source) setError('source', { message: error.fields.source });
    setUnclear(table);
    if (reason && !table) (isUpload ? choice.refuse : setRefusal)(reasonText(reason));
    return Boolean(reason ?? error.fields?.source);
  }

  async function preview({ address, ...typed }: ImportFormValues): Promise<void> {
    const options = { ...typed, source: typed.source || undefined };
    const outcomes = {
      onSuccess: ({ id }: ImportRun) =>
        router.push({ pathname: '/curator/import', params: { run: id, kind } }),
      onError: explain,
    };
    setRefusal(undefined);
    scrollRef.current?.scrollTo({ y: 0 });
    if (!isUpload)
      await write(
        () => previewFetched({ ...options, address: address ?? undefined, offerId: offer?.id }),
        outcomes,
      );
    const picked = isUpload && (await choice.read());
    if (picked)
      await write(
        () =>
          previewImport({ file: picked.file, options: { ...options, fileName: picked.fileName } }),
        outcomes,
      );
  }
  const submit = (): void => void handleSubmit(preview)();

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <BackHeader title={t(offer ? 'desk.offer.label' : 'imports.title')} fallback="/curator" />
      }
      footer={
        <Button label={t('imports.preview')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      {!offer && (
        <Segmented
          label={t('imports.kind')}
          hideLabel
          options={WAYS.map((value) => ({ value, label: t(`imports.ways.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      {offer?.fileName && <Banner icon={FileText} message={offer.fileName} />}
      {way === 'address' && (
        <FormTextField
          {...ADDRESS_INPUT}
          control={control}
          name="address"
          label={t('imports.address')}
          hint={t('imports.addressHint')}
          onSubmitEditing={submit}
        />
      )}
      {!isUpload && refusal && <Banner tone="danger" icon={TriangleAlert} message={refusal} />}
      {isUpload && (
        <FileField
          {...choice.field}
          formats={t(`imports.${kind}.formats`)}
          hint={t(`imports.${kind}.columns`)}
        />
      )}
      {kind === 'events' && (
        <>
          <SourceField
            control={control}
            isFile={way === 'events'}
            onPick={(picked) => reset((typed) => ({ ...typed, ...defaultsOf(picked) }))}
          />
          <EventDefaults
            {...values}
            onPlace={(picked) => setValue('placeId', picked)}
            onCategory={(picked) => setValue('category', picked)}
          />
        </>
      )}
      <RowGroup>
        <PicturesSwitch
          value={values.mayUsePictures}
          onChange={(value) => setValue('mayUsePictures', value)}
        />
      </RowGroup>
      {unclear && (
        <ColumnsSheet
          kind={kind}
          table={unclear}
          onApply={(columns) => {
            setValue('columns', columns);
            setUnclear(undefined);
            submit();
          }}
          onClose={() => setUnclear(undefined)}
        />
      )}
    </Screen>
  );
}
