import { presetOf, PRESETS, proposeTime, type Preset } from '@debei/core/availability';
import { LIMITS } from '@debei/core/limits';
import type { AvailabilityInput, availabilityInput } from '@debei/core/schemas/availability';
import { DAY, plus, timeOf, type Instant, type Span } from '@debei/core/time';
import { MOODS } from '@debei/core/vocabulary';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { StyleSheet, View } from 'react-native';
import {
  useChangeAvailabilityMutation,
  useClearAvailabilityMutation,
  useSetAvailabilityMutation,
} from '@/api/availability';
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
  const [set, setting] = useSetAvailabilityMutation();
  const [change, changing] = useChangeAvailabilityMutation();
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
  const onlyChanged = useChanges(form, stored);
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const shown = when === 'range' ? { from, to } : spanFor(when, now);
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

  function save(input: AvailabilityInput) {
    if (!mine) return set(input);
    const changes = onlyChanged(input);
    // Start and end go together: mixed with another device's, they make a time that nobody chose.
    const isMoved = 'from' in changes || 'to' in changes;
    return change(isMoved ? { ...changes, from: input.from, to: input.to } : changes);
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
    setSpan(shown);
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
        busy={setting.isLoading || changing.isLoading}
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
            : t(`availability.${when}Hint`, { from: timeOf(shown.from), to: timeOf(shown.to) })
        }
        error={when === 'range' ? undefined : spanError}
      />
      {when === 'range' && <RangeFields span={shown} onChange={setSpan} error={spanError} />}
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
