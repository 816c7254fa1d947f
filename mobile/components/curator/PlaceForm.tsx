import { writeDegrees } from '@debei/core/degrees';
import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { PLACE_TYPES } from '@debei/core/vocabulary';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Link from 'lucide-react-native/icons/link';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PictureField } from '@/components/pictures/PictureField';
import { usePictureChoice } from '@/components/pictures/usePictureChoice';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChanges } from '@/forms/changes';
import type { PlaceDraft, PlaceValues } from '@/forms/placeForm';
import { resolverFor } from '@/forms/resolverFor';
import { useFieldErrorText } from '@/hooks/useErrorText';
import { placeMotifs } from '@/theme/motifs';
import { PositionFields } from './PositionFields';
import { DESK_PLACES, useSavePlace } from './useSavePlace';

const draftOf = (place: Place | undefined): PlaceDraft => ({
  name: place?.name ?? '',
  type: place?.type ?? 'other',
  address: place?.address ?? '',
  lat: place ? writeDegrees(place.lat) : '',
  lng: place ? writeDegrees(place.lng) : '',
  note: place?.note ?? '',
  website: place?.website ?? '',
  picture: place?.picture ?? null,
  partner: place?.partner ?? false,
});

interface Props {
  /** The place to change. Without it, the form makes a new one. */
  id?: string;
  start?: Place;
}

export function PlaceForm({ id, start }: Props) {
  const { t } = useTranslation();
  const form = useForm<PlaceDraft, unknown, PlaceValues>({
    defaultValues: draftOf(start),
    resolver: resolverFor((schemas) => schemas.placeForm),
  });
  useChanges(form, draftOf(start));
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: partner } = useController({ control, name: 'partner' });
  const { field: picture, fieldState } = useController({ control, name: 'picture' });
  const pictureChoice = usePictureChoice(picture.onChange);
  const errorText = useFieldErrorText();
  const { save, isSaving } = useSavePlace(form, id);
  const title = t(id ? 'curator.places.edit' : 'curator.places.create');

  return (
    <Screen
      header={<BackHeader close title={title} fallback={DESK_PLACES} />}
      footer={
        <Button
          label={t('common.save')}
          busy={isSaving || pictureChoice.isUploading}
          onPress={save}
        />
      }
    >
      <PictureField
        subject={{
          id: id ?? '',
          name: start?.name ?? '',
          type: type.value,
          picture: picture.value,
        }}
        choice={pictureChoice}
        error={errorText(fieldState.error?.message)}
      >
        <FormTextField control={control} name="name" label={t('curator.place.name')} />
      </PictureField>
      <ChoiceChips
        label={t('curator.place.type')}
        options={PLACE_TYPES.map((value) => ({
          value,
          label: t(`vocabulary.placeType.${value}`),
          icon: placeMotifs[value].icon,
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('curator.place.address')}
        placeholder={t('curator.place.addressExample')}
      />
      <PositionFields form={form} motif={placeMotifs[type.value]} />
      <FormTextField
        control={control}
        name="note"
        label={t('curator.place.note')}
        placeholder={t('curator.place.noteExample')}
        limit={LIMITS.placeNote}
        optional
        multiline
      />
      <FormTextField
        control={control}
        name="website"
        label={t('places.website')}
        placeholder={t('eventForm.linkExample')}
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        optional
      />
      <RowGroup>
        <SwitchRow
          icon={BadgeCheck}
          title={t('places.partner')}
          subtitle={t('curator.place.partnerHint')}
          value={partner.value}
          onChange={partner.onChange}
        />
      </RowGroup>
    </Screen>
  );
}
