import { LIMITS } from '@debei/core/limits';
import type { EventDetail } from '@debei/core/schemas/event';
import type { Cancellation } from '@debei/core/schemas/news';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCancelEventMutation } from '@/api/events';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { resolverFor } from '@/forms/resolverFor';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';

export function CancelSheet({ event, onClose }: { event: EventDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [cancelEvent] = useCancelEventMutation();
  const { control, handleSubmit, formState } = useForm<Cancellation>({
    defaultValues: { reason: '' },
    resolver: resolverFor((schemas) => schemas.cancellation),
  });
  const close = useGuardedClose(Boolean(useWatch({ control, name: 'reason' })), onClose);
  const cancelling = event.recurrence === 'weekly' ? 'cancelSeries' : 'cancel';

  const send = handleSubmit((cancellation) =>
    write(() => cancelEvent({ id: event.id, ...cancellation }), {
      onSuccess() {
        onClose();
        showToast({ message: t('event.tools.cancel.done'), tone: 'positive' });
      },
    }),
  );

  return (
    <Sheet
      title={t(`event.tools.${cancelling}.question`)}
      onClose={close}
      footer={
        <Button
          variant="danger"
          label={t(`event.tools.${cancelling}.label`)}
          busy={formState.isSubmitting}
          onPress={() => void send()}
        />
      }
    >
      <Text color="softInk">{t(`event.tools.${cancelling}.text`)}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('news.reason')}
        hint={t('news.reasonHint')}
        limit={LIMITS.cancelReason}
        optional
        multiline
      />
    </Sheet>
  );
}
