import { useTranslation } from 'react-i18next';
import { usePlanEvent, type Plan } from '@/components/browse/usePlanEvent';
import { Fab } from '@/components/ui/Fab';
import { useOnline } from '@/hooks/useOnline';

export function CreateButton(plan: Plan) {
  const { t } = useTranslation();
  const online = useOnline();
  const open = usePlanEvent(plan);
  return (
    <Fab
      label={t('discover.create')}
      onPress={open}
      refusal={online ? undefined : t('discover.createOffline')}
    />
  );
}
