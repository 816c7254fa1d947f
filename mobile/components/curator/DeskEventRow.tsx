import type { EventCard } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import { effectiveEnd, msOf } from '@debei/core/time';
import { whereInWords } from '@debei/core/where';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useRecommendMutation } from '@/api/curation';
import { useCardWords } from '@/components/cards/useCardWords';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/hooks/useNow';
import { useWrite } from '@/hooks/useWrite';
import { DeskRow } from './DeskRow';

const COLORS = { coming: 'accent', past: 'softInk', cancelled: 'danger' } as const;

interface Props {
  event: EventCard;
  onPress: () => void;
}

export function DeskEventRow({ event, onPress }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const [recommend] = useRecommendMutation();
  const { when } = useCardWords(event);
  const { id, title, recommended } = event;
  const time = msOf(effectiveEnd(event)) > useNow() ? 'coming' : 'past';
  const standing = event.status === 'cancelled' ? event.status : time;

  return (
    <DeskRow
      picture={{ category: event.category, seed: id }}
      kicker={dotted(
        standing !== 'coming' && t(`curator.events.only.${standing}`),
        when,
        event.recurrence === 'weekly' && t('invite.link.weekly'),
      )}
      kickerColor={COLORS[standing]}
      title={title}
      detail={whereInWords(event)}
      onPress={onPress}
      trailing={
        standing === 'coming' && (
          <IconButton
            icon={Star}
            role="switch"
            label={t('curator.events.recommend', { title })}
            selected={recommended}
            variant={recommended ? 'primary' : 'outline'}
            onPress={() => void write(() => recommend({ id, recommended: !recommended }))}
          />
        )
      }
    />
  );
}
