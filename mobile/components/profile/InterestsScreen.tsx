import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { InterestsPicker, type Taste } from './InterestsPicker';

export function InterestsScreen() {
  const { t } = useTranslation();
  const { interests, personalise } = useMe();
  const [taste, setTaste] = useState<Taste>({ interests, personalise });
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const write = useWrite();
  const goBack = useGoBack('/profile');
  const save = (): void => void write(() => updateMe(taste), { onSuccess: goBack });

  return (
    <Screen
      header={<BackHeader title={t('profile.interests')} fallback="/profile" />}
      footer={<Button label={t('common.save')} busy={isLoading} onPress={save} />}
    >
      <InterestsPicker value={taste} onChange={setTaste} />
    </Screen>
  );
}
