import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '@/api/me';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

interface Props extends Pick<RowContentProps, 'icon'> {
  /** For a form that saves later. Without it, the switch saves by itself. */
  draft?: { value: boolean; onChange: (value: boolean) => void };
}

/** A row, for a `RowGroup`. */
export function PersonaliseSwitch({ icon, draft }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const write = useWrite();
  const [updateMe] = useUpdateMeMutation();
  return (
    <SwitchRow
      icon={icon}
      title={t('profile.personalise')}
      subtitle={t('profile.personaliseHint')}
      value={me.personalise}
      onChange={(personalise) => void write(() => updateMe({ personalise }))}
      {...draft}
    />
  );
}
