import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/eventForm/useLeaveGuard';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { InterestsPicker } from './InterestsPicker';
import { useTasteForm } from './useTasteForm';

export function InterestsScreen() {
  const { t } = useTranslation();
  const form = useTasteForm();
  const goBack = useGoBack('/profile');
  const [isSaved, setSaved] = useState(false);

  useLeaveGuard(form.isDirty);
  // An effect, so that the guard has been lifted by the time the screen goes.
  useEffect(() => {
    if (isSaved) goBack();
  }, [goBack, isSaved]);

  return (
    <Screen
      header={<BackHeader title={t('profile.interests')} fallback="/profile" />}
      footer={
        <Button
          label={t('common.save')}
          busy={form.isSaving}
          onPress={() => form.save(() => setSaved(true))}
        />
      }
    >
      <InterestsPicker value={form.taste} onChange={form.change} />
    </Screen>
  );
}
