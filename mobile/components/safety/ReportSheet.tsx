import { LIMITS } from '@debei/core/limits';
import type { Complaint, ReportTarget } from '@debei/core/schemas/moderation';
import { REPORT_REASONS } from '@debei/core/vocabulary';
import Siren from 'lucide-react-native/icons/siren';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReportMutation } from '@/api/safety';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { resolverFor } from '@/forms/resolverFor';
import { useClientId } from '@/hooks/useClientId';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const clientId = useClientId();
  const [report] = useReportMutation();
  const { control, handleSubmit, formState } = useForm<Complaint>({
    defaultValues: { note: '' },
    resolver: resolverFor((schemas) => schemas.complaint),
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const close = useGuardedClose(Boolean(useWatch({ control, name: 'note' })), onClose);

  const send = handleSubmit((complaint) =>
    write(() => report({ target, clientId, ...complaint }), {
      onSuccess() {
        onClose();
        showToast({ message: t('safety.sent'), tone: 'positive' });
      },
    }),
  );

  return (
    <Sheet
      title={t(`safety.report.${target.kind}`)}
      onClose={close}
      footer={
        <Button
          label={t('safety.send')}
          disabled={!reason.value}
          busy={formState.isSubmitting}
          onPress={() => void send()}
        />
      }
    >
      <Text variant="small" color="softInk">
        {`${t(`safety.shared.${target.kind}`)} ${t('safety.anonymous')}`}
      </Text>
      <Field label={t('safety.why')}>
        <RowGroup role="radiogroup" aria-label={t('safety.why')}>
          {REPORT_REASONS.map((value) => (
            <ChoiceRow
              key={value}
              title={t(`safety.reason.${value}`)}
              selected={reason.value === value}
              onPress={() => reason.onChange(value)}
            />
          ))}
        </RowGroup>
      </Field>
      {reason.value === 'danger' && (
        <Banner tone="danger" icon={Siren} message={t('safety.emergency')} />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('safety.note')}
        limit={LIMITS.reportNote}
        optional
        multiline
      />
    </Sheet>
  );
}
