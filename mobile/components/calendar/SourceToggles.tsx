import { SOURCES } from '@debei/core/calendar/days';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { selectSources, sourceToggled } from '@/store/calendarSources';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useSourceColor } from './useSourceColor';

/** Switches for the three sources, which are also the legend of their colours. */
export function SourceToggles() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shown = useAppSelector(selectSources);
  const colorOf = useSourceColor();
  return (
    <ChipRow role="group" aria-label={t('calendar.sources')}>
      {SOURCES.map((source) => (
        <Chip
          key={source}
          role="checkbox"
          label={t(`calendar.source.${source}`)}
          icon={shown[source] ? CircleCheck : Circle}
          iconColor={colorOf({ source })}
          selected={shown[source]}
          onPress={() => dispatch(sourceToggled(source))}
        />
      ))}
    </ChipRow>
  );
}
