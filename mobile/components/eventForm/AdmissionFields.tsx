import { doorsAt, doorsMinutesFor } from '@debei/core/admission';
import { LIMITS } from '@debei/core/limits';
import { timeOf } from '@debei/core/time';
import Euro from 'lucide-react-native/icons/euro';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { TimeField } from '@/components/ui/TimeField';
import type { DraftForm } from './draft';
import type { DraftProps } from './useDraft';

export function AdmissionFields({
  control,
  draft,
  change,
  errorOf,
}: DraftProps & Pick<DraftForm, 'control'>) {
  const { t } = useTranslation();
  const { free, soldOut, startAt, doorsMinutes } = draft;
  return (
    <>
      <Field label={t('admission.name')}>
        <ChipRow wrap role="group" aria-label={t('admission.name')}>
          <Chip
            role="checkbox"
            label={t('admission.free')}
            selected={free}
            onPress={() => change({ free: !free })}
          />
          <Chip
            role="checkbox"
            label={t('admission.soldOut')}
            selected={soldOut}
            onPress={() => change({ soldOut: !soldOut })}
          />
        </ChipRow>
      </Field>
      {(!free || errorOf('price') !== undefined) && (
        <FormTextField
          control={control}
          name="price"
          label={t('admission.price')}
          placeholder={t('admission.priceExample')}
          icon={Euro}
          limit={LIMITS.price}
          optional
        />
      )}
      <FormTextField
        control={control}
        name="ticketLink"
        label={t('admission.ticketLink')}
        placeholder={t('admission.ticketLinkExample')}
        icon={Ticket}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        optional
      />
      {(!draft.allDay || errorOf('doorsMinutes') !== undefined) && (
        <TimeField
          label={t('admission.doors')}
          optional
          value={doorsMinutes === null ? null : timeOf(doorsAt(startAt, doorsMinutes))}
          onChange={(time) => change({ doorsMinutes: doorsMinutesFor(startAt, time) })}
          onClear={() => change({ doorsMinutes: null })}
          error={
            errorOf('doorsMinutes') &&
            t('admission.doorsTooEarly', { hours: LIMITS.doorsMinutes / 60 })
          }
        />
      )}
    </>
  );
}
