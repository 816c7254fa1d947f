import { LIMITS } from '@debei/core/limits';
import type { ProgrammeOffer } from '@debei/core/schemas/sources';
import { lengthOf } from '@debei/core/text';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeclineOfferMutation } from '@/api/sources';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';
import { TaskCard } from './TaskCard';

function DeclineSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [decline, { isLoading }] = useDeclineOfferMutation();
  const [reason, setReason] = useState('');
  return (
    <Sheet
      title={t('desk.offer.question')}
      onClose={useGuardedClose(reason !== '', onClose)}
      footer={
        <Button
          variant="danger"
          label={t('curator.requests.decline')}
          busy={isLoading}
          disabled={lengthOf(reason) > LIMITS.reportNote}
          onPress={() => void write(() => decline({ id, reason }), { onSuccess: onClose })}
        />
      }
    >
      <TextField
        multiline
        optional
        label={t('desk.offer.reason')}
        hint={t('desk.offer.reasonHint')}
        limit={LIMITS.reportNote}
        value={reason}
        onChangeText={setReason}
      />
    </Sheet>
  );
}

export function OfferTask({ id, name, contact, address, fileName }: ProgrammeOffer) {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  return (
    <TaskCard
      icon={Megaphone}
      kicker={t('desk.offer.label')}
      title={name}
      actions={[
        { label: t('curator.requests.decline'), onPress: () => setDeclining(true) },
        { label: t('desk.offer.open'), onPress: () => router.push(`/curator/import?offer=${id}`) },
      ]}
    >
      <Fact icon={AtSign} text={contact} />
      <Fact icon={address ? Link : FileText} text={address ?? fileName ?? ''} />
      {declining && <DeclineSheet id={id} onClose={() => setDeclining(false)} />}
    </TaskCard>
  );
}
