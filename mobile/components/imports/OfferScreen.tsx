import type { OfferFields, ProgrammeOffer } from '@debei/core/schemas/sources';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMyOffersQuery, useOfferProgrammeMutation } from '@/api/sources';
import { useLeaveGuard } from '@/components/eventForm/useLeaveGuard';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { resolverFor } from '@/forms/resolverFor';
import { useClientId } from '@/hooks/useClientId';
import { useWrite } from '@/hooks/useWrite';
import { ADDRESS_INPUT } from './addressInput';
import { FileField } from './FileField';
import { useFileChoice } from './useFileChoice';

const OFFERS_SHOWN = 5;
const LOOKS = {
  pending: { icon: Hourglass, tone: 'accent' },
  accepted: { icon: CircleCheck, tone: 'positive' },
  declined: { icon: Info, tone: 'accent' },
} as const;

function OfferState({ name, state, reason }: ProgrammeOffer) {
  const { t } = useTranslation();
  return (
    <Banner
      {...LOOKS[state]}
      title={name}
      message={[t(`sources.offer.${state}`), reason].filter(Boolean).join('\n')}
    />
  );
}

function OfferForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  const [write, choice, clientId] = [useWrite(), useFileChoice(), useClientId()];
  const offers = useMyOffersQuery(undefined, { refetchOnMountOrArgChange: true }).data ?? [];
  const [offerProgramme] = useOfferProgrammeMutation();
  const [way, setWay] = useState<'address' | 'file'>('address');
  const check = resolverFor((schemas) => schemas.offerFields);
  const { control, formState, handleSubmit } = useForm<OfferFields>({
    defaultValues: { name: '', contact: '', address: '' },
    resolver: (typed, ...rest) =>
      check({ ...typed, address: way === 'address' ? typed.address : undefined }, ...rest),
  });
  useLeaveGuard(formState.isDirty);

  const send = handleSubmit(async ({ address, ...fields }) => {
    const programme = address ? { address } : await choice.read();
    if (programme)
      await write(() => offerProgramme({ ...fields, ...programme, clientId }), {
        onSuccess: onSent,
      });
  });

  return (
    <Screen
      header={<BackHeader title={t('sources.offer.title')} fallback="/profile" />}
      footer={
        <Button
          label={t('sources.offer.send')}
          busy={formState.isSubmitting}
          onPress={() => void send()}
        />
      }
    >
      {offers.slice(0, OFFERS_SHOWN).map((offer) => (
        <OfferState key={offer.id} {...offer} />
      ))}
      <Text color="softInk">{t('sources.offer.intro')}</Text>
      <FormTextField control={control} name="name" label={t('sources.offer.name')} />
      <FormTextField
        control={control}
        name="contact"
        label={t('sources.offer.contact')}
        hint={t('sources.offer.contactHint')}
      />
      <Segmented
        label={t('sources.offer.programme')}
        options={[
          { value: 'address', label: t('imports.ways.address'), icon: Link },
          { value: 'file', label: t('imports.file'), icon: FileUp },
        ]}
        value={way}
        onChange={setWay}
      />
      {way === 'address' ? (
        <FormTextField
          {...ADDRESS_INPUT}
          control={control}
          name="address"
          label={t('imports.address')}
          hint={t('sources.offer.addressHint')}
        />
      ) : (
        <FileField
          {...choice.field}
          formats={t('imports.events.formats')}
          hint={t('imports.events.columns')}
        />
      )}
    </Screen>
  );
}

/** Where a member offers the programme of their venue or club. Each offer starts from an empty form. */
export function OfferScreen() {
  const [sent, setSent] = useState(0);
  return <OfferForm key={sent} onSent={() => setSent(sent + 1)} />;
}
