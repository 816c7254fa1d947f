import { CURATION_FILTERS } from '@debei/core/vocabulary';
import type { LucideIcon } from 'lucide-react-native';
import Rss from 'lucide-react-native/icons/rss';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSourcesQuery } from '@/api/sources';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Option } from '@/components/ui/ChoiceChips';
import { OptionSheet, useCategoryOptions } from '../PickSheets';
import { useWideDesk } from '../useWideDesk';
import { filterEvents, type EventFilters } from './useEventFilters';

interface Props<Value> {
  label: string;
  icon: LucideIcon;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionChip<Value extends string>({ label, icon, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        icon={icon}
        label={chosen ?? label}
        aria-label={chosen ? `${label}: ${chosen}` : label}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<Value | ''>
          title={label}
          options={[
            { value: '', label: t('desk.all'), icon: options[0]?.icon && icon },
            ...options,
          ]}
          value={value ?? ''}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked || undefined);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function EventFilterChips({ only, category, sourceId }: EventFilters) {
  const { t } = useTranslation();
  const sources = useSourcesQuery().data ?? [];
  return (
    <ChipRow wrap={useWideDesk()}>
      <OptionChip
        label={t('desk.columns.source')}
        icon={Rss}
        options={sources.map(({ id, name }) => ({ value: id, label: name }))}
        value={sourceId}
        onChange={(picked) => filterEvents({ sourceId: picked })}
      />
      <OptionChip
        label={t('desk.columns.category')}
        icon={Shapes}
        options={useCategoryOptions()}
        value={category}
        onChange={(picked) => filterEvents({ category: picked })}
      />
      {CURATION_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`curator.events.only.${filter}`)}
          selected={filter === only}
          onPress={() => filterEvents({ only: filter === only ? undefined : filter })}
        />
      ))}
    </ChipRow>
  );
}
