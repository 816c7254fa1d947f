import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Handshake from 'lucide-react-native/icons/handshake';
import Shapes from 'lucide-react-native/icons/shapes';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { DistanceChip } from '@/components/browse/DistanceChip';
import { SheetChip } from '@/components/browse/SheetChip';
import type { Filtering } from '@/components/browse/useFilters';
import { Chip } from '@/components/ui/Chip';
import { useOptionalMe } from '@/hooks/useMe';
import type { Filters } from './filters';
import { useFilterWords } from './useFilterWords';

interface Props {
  filtering: Filtering<Filters>;
  /** The map has no room for the search field, so a chip stands for what was typed there. */
  withSearch: boolean;
}

export function FilterChips({ filtering: { chosen, change }, withSearch }: Props) {
  const { t } = useTranslation();
  const me = useOptionalMe();
  const words = useFilterWords(chosen);
  const range = typeof chosen.when === 'object' ? chosen.when : null;
  const toggle = (when: 'today' | 'weekend') => ({
    selected: chosen.when === when,
    onPress: () => change({ when: chosen.when === when ? null : when }),
  });

  return (
    <>
      {withSearch && words.search && (
        <Chip
          selected
          icon={X}
          label={words.search}
          aria-label={t('common.clearField', { label: words.search })}
          onPress={() => change({ search: '' })}
        />
      )}
      <Chip label={t('common.today')} {...toggle('today')} />
      <Chip label={t('discover.filters.weekend')} {...toggle('weekend')} />
      <SheetChip icon={Shapes} label={t('discover.filters.category')} value={words.categories}>
        {({ CategorySheet }, close) => (
          <CategorySheet
            value={chosen.categories}
            onChange={(categories) => change({ categories })}
            onClose={close}
          />
        )}
      </SheetChip>
      <Chip
        icon={Handshake}
        label={t('company.meet.title')}
        selected={chosen.meetPeople}
        onPress={() => change({ meetPeople: !chosen.meetPeople })}
      />
      <Chip
        icon={Ticket}
        label={t('discover.filters.free')}
        selected={chosen.free}
        onPress={() => change({ free: !chosen.free })}
      />
      <DistanceChip value={chosen.maxKm} onChange={(maxKm) => change({ maxKm })} />
      <SheetChip
        icon={CalendarRange}
        label={t('discover.filters.dates')}
        value={range && words.when}
      >
        {({ DatesSheet }, close) => (
          <DatesSheet value={range} onChange={(when) => change({ when })} onClose={close} />
        )}
      </SheetChip>
      {me && (
        <Chip
          icon={Users}
          label={t('discover.filters.friends')}
          selected={chosen.friendsGoing}
          onPress={() => change({ friendsGoing: !chosen.friendsGoing })}
        />
      )}
    </>
  );
}
