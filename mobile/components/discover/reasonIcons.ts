import type { Reason } from '@debei/core/score';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';

export const reasonIcons: Record<Reason, LucideIcon> = {
  pick: Star,
  interest: Heart,
  nearby: Navigation,
};
