import { presetOf, PRESETS, proposeTime, type Preset } from '@debei/core/availability';
import { LIMITS } from '@debei/core/limits';
import type { availabilityInput } from '@debei/core/schemas/availability';
import { DAY, plus, timeOf, type Instant, type Span } from '@debei/core/time';
import { MOODS } from '@debei/core/vocabulary';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { StyleSheet, View } from 'react-native';
import { useClearAvailabilityMutation, useSetAvailabilityMutation } from '@/api/availability';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/FormTextField';
import { useChanges } from '@/forms/changes';
import { resolverFor } from '@/forms/resolverFor';
import { useFieldErrorText } from '@/hooks/useErrorText';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';
import { moodIcons } from '@/theme/motifs';
import { space } from '@/theme/tokens';
import { RangeFields } from './RangeFields';
import { useFreeWording } from './useFreeWording';
import { useMyAvailability } from './useMyAvailability';

type When = Preset | 'range';
const CHOICES: readonly When[] = ['today', 'tonight', 'range'];

const spanFor = (when: When, now: Instant): Span =>
  when === 'range' ? proposeTime({ from: now, to: plus(now, DAY) }, now) : PRESETS[when](now);

export function AvailabilitySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { mine, now } = useMyAvailability();
  const word = useFreeWording();
  const fieldError = useFieldErrorText();
  const write = useWrite();
  const [save, saving] = useSetAvailabilityMutation();
  const [clear, clearing] = useClearAvailabilityMutation();
  const [chosen, setWhen] = useState<When>();
  const when = chosen ?? (mine ? (presetOf(mine, now) ?? 'range') : 'tonight');
  const [tonight] = useState(() => spanFor('tonight', now));
  const stored: z.input<typeof availabilityInput> = {
    ...(mine ?? tonight),
    mood: mine?.mood ?? null,
    note: mine?.note ?? '',
  };
  const form = useForm({
    resolver: resolverFor((schemas) => schemas.availabilityInput),
    defaultValues: stored,
  });
  const { control, formState, handleSubmit, setError, setValue } = form;
  useChanges(form, stored);
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const spanError = fieldError((formState.errors.to ?? formState.errors.from)?.message);
  const close = useGuardedClose(Boolean(formState.dirtyFields.note), onClose);

  function setSpan(span: Span): void {
    setValue('from', span.from, { shouldValidate: formState.isSubmitted });
    setValue('to', span.to, { shouldValidate: formState.isSubmitted });
  }

  function choose(choice: When): void {
    if (choice !== when) setSpan(spanFor(choice, now));
    setWhen(choice);
  }

  const send = handleSubmit((input) =>
    write(() => save(input), {
      onSuccess: onClose,
      onError({ fields }) {
        if (fields?.to) setError('to', { message: fields.to });
        return Boolean(fields?.to);
      },
    }),
  );

  function submit(): void {
    // "Today" may have become another day while the sheet was open.
    if (when !== 'range') setSpan(spanFor(when, now));
    void send();
  }

  const footer = (
    <View style={styles.buttons}>
      {mine && (
        <Button
          variant="secondary"
          label={t('availability.clear')}
          busy={clearing.isLoading}
          onPress={() => void write(() => clear(), { onSuccess: onClose })}
        />
      )}
      <Button
        label={t('common.save')}
        busy={saving.isLoading}
        onPress={submit}
        style={styles.main}
      />
    </View>
  );

  return (
    <Sheet title={t('availability.title')} onClose={close} footer={footer}>
      {mine && (
        <Banner
          icon={RefreshCw}
          message={t('availability.replaces', { current: word(mine, [mine.mood], now) })}
        />
      )}
      <Segmented
        hideLabel
        label={t('availability.when')}
        options={CHOICES.map((value) => ({ value, label: t(`availability.${value}`) }))}
        value={when}
        onChange={choose}
        hint={
          when === 'range'
            ? undefined
            : t(`availability.${when}Hint`, { from: timeOf(from), to: timeOf(to) })
        }
        error={when === 'range' ? undefined : spanError}
      />
      {when === 'range' && <RangeFields span={{ from, to }} onChange={setSpan} error={spanError} />}
      <Controller
        control={control}
        name="mood"
        render={({ field }) => (
          <ChoiceChips
            optional
            label={t('availability.mood')}
            options={MOODS.map((value) => ({
              value,
              label: t(`vocabulary.mood.${value}`),
              icon: moodIcons[value],
            }))}
            value={field.value ?? null}
            onChange={(mood) => field.onChange(mood === field.value ? null : mood)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        optional
        label={t('availability.note')}
        placeholder={t('availability.notePlaceholder')}
        limit={LIMITS.availabilityNote}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Text variant="small" color="softInk">
        {t('availability.audience')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
