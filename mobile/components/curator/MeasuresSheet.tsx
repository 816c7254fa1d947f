import { LIMITS } from '@debei/core/limits';
import type { ReportCase } from '@debei/core/schemas/moderation';
import { lengthOf } from '@debei/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideCaseMutation } from '@/api/curation';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  reported: ReportCase;
  onClose: () => void;
}

export function MeasuresSheet({ reported: { id, kind, subject }, onClose }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const [decide, { isLoading }] = useDecideCaseMutation();
  const [remove, setRemove] = useState(false);
  const [suspend, setSuspend] = useState(false);

  const [reason, setReason] = useState('');

  const carryOut = (): Promise<boolean> =>
    write(() => decide({ id, remove, suspend, ...(suspend && reason && { reason }) }), {
      onSuccess() {
        onClose();
        showToast({ message: t('curator.reports.done'), tone: 'positive' });
      },
    });

  return (
    <Sheet
      title={t('curator.reports.act')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('curator.reports.confirm')}
          disabled={suspend ? lengthOf(reason) > LIMITS.reportNote : !remove}
          busy={isLoading}
          onPress={carryOut}
        />
      }
    >
      <RowGroup>
        <ChoiceRow
          multiple
          title={t(`curator.reports.remove.${kind}.label`)}
          subtitle={t(`curator.reports.remove.${kind}.text`)}
          selected={remove}
          onPress={() => setRemove(!remove)}
        />
        {subject?.canSuspend && (
          <ChoiceRow
            multiple
            title={t('curator.reports.suspend.label', { name: subject.displayName })}
            subtitle={t('curator.reports.suspend.text')}
            selected={suspend}
            onPress={() => setSuspend(!suspend)}
          />
        )}
      </RowGroup>
      {suspend && (
        <TextField
          optional
          multiline
          label={t('company.review.suspensionNote')}
          hint={t('company.review.suspensionHint')}
          limit={LIMITS.reportNote}
          value={reason}
          onChangeText={setReason}
        />
      )}
    </Sheet>
  );
}
