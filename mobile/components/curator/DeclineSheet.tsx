import { LIMITS } from '@debei/core/limits';
import type { PublicRequest } from '@debei/core/schemas/curation';
import { tidy, lengthOf } from '@debei/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeclineRequestMutation } from '@/api/curation';
import type { RequestError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  request: PublicRequest;
  onDeclined: () => void;
  onError: (error: RequestError) => void;
  onClose: () => void;
}

export function DeclineSheet({
  request: { id, revision, title },
  onDeclined,
  onError,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const [decline, { isLoading }] = useDeclineRequestMutation();
  const [reason, setReason] = useState('');
  const close = useGuardedClose(reason !== '', onClose);

  function onSuccess(): void {
    onDeclined();
    showToast({ message: t('curator.requests.declined') });
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Button
          label={t('curator.requests.decline')}
          disabled={!tidy(reason) || lengthOf(reason) > LIMITS.reportNote}
          busy={isLoading}
          onPress={() =>
            void write(() => decline({ id, revision, reason }), { onSuccess, onError })
          }
        />
      }
    >
      <TextField
        multiline
        label={t('company.review.why')}
        hint={t('company.review.whyHint')}
        placeholder={t('company.review.whyExample')}
        limit={LIMITS.reportNote}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
