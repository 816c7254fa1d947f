import type { Answer } from '@debei/core/vocabulary';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/theme/colors';

export const answerLooks: Record<Answer, { icon: LucideIcon; color: ColorName }> = {
  going: { icon: Check, color: 'positive' },
  maybe: { icon: CircleQuestionMark, color: 'accent' },
  no: { icon: X, color: 'softInk' },
};

/** For a yes that waits for a place. */
export const waitingLook = { icon: Hourglass, color: 'accent' } as const;
