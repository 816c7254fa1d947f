import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/colors';

const ICONS = { queued: Clock, sent: Check, failed: CircleAlert };

interface Props {
  status: keyof typeof ICONS;
  color: ColorName;
}

export function StatusMark({ status, color }: Props) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon icon={ICONS[status]} size={14} color={color} />
    </View>
  );
}
