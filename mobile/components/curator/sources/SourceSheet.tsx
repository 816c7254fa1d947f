import type { SourceDetail, SourceSettings } from '@debei/core/schemas/sources';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditSourceMutation } from '@/api/sources';
import { ADDRESS_INPUT } from '@/components/imports/addressInput';
import { EventDefaults, PicturesSwitch } from '@/components/imports/EventDefaults';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isEmpty, useChanges } from '@/forms/changes';
import { resolverFor } from '@/forms/resolverFor';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';

export function SourceSheet({ source, onClose }: { source: SourceDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [editSource] = useEditSourceMutation();
  const { id, name, address, placeId, category, columns, utcIsLocal, mayUsePictures } = source;
  const check = resolverFor((schemas) => schemas.sourceSettings);
  const stored: SourceSettings = {
    name,
    address,
    placeId,
    category,
    columns,
    utcIsLocal,
    mayUsePictures,
  };
  const form = useForm<SourceSettings>({
    defaultValues: stored,
    // Without an address, its files are uploaded.
    resolver: (typed, ...rest) =>
      check({ ...typed, address: typed.address?.trim() || null }, ...rest),
  });
  const { control, formState, setValue, setError, handleSubmit } = form;
  const changesIn = useChanges(form, stored);
  const values = useWatch({ control });
  const edited = { shouldDirty: true };

  const save = handleSubmit((settings) => {
    const changes = changesIn(settings);
    if (isEmpty(changes)) return onClose();
    return write(() => editSource({ id, ...changes }), {
      onSuccess: onClose,
      onError({ fields = {} }) {
        const shown = (['name', 'address'] as const).filter((field) => fields[field]);
        for (const field of shown) setError(field, { message: fields[field] });
        return shown.length > 0;
      },
    });
  });

  return (
    <Sheet
      title={t('sources.settings')}
      onClose={useGuardedClose(formState.isDirty, onClose)}
      footer={
        <Button
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <FormTextField control={control} name="name" label={t('curator.place.name')} />
      <FormTextField
        {...ADDRESS_INPUT}
        optional
        control={control}
        name="address"
        label={t('imports.address')}
        hint={t('imports.addressHint')}
      />
      <EventDefaults
        {...values}
        onPlace={(picked) => setValue('placeId', picked, edited)}
        onCategory={(picked) => setValue('category', picked, edited)}
      />
      <RowGroup>
        <PicturesSwitch
          value={values.mayUsePictures}
          onChange={(value) => setValue('mayUsePictures', value, edited)}
        />
        <SwitchRow
          title={t('imports.times.switch')}
          subtitle={t('imports.times.switchHint')}
          value={Boolean(values.utcIsLocal)}
          onChange={(value) => setValue('utcIsLocal', value, edited)}
        />
      </RowGroup>
    </Sheet>
  );
}
