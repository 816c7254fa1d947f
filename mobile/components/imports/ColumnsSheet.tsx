import { IGNORED_COLUMN, IMPORT_COLUMNS } from '@debei/core/import-reasons';
import type { ImportOptions, ImportTable } from '@debei/core/schemas/imports';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileRefusalOf } from '@/api/imports';
import { OptionSheet } from '@/components/curator/PickSheets';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useGuardedClose } from '@/hooks/useGuardedClose';
import { useWrite } from '@/hooks/useWrite';
import { useReasonText } from './useReasonText';

type Columns = NonNullable<ImportOptions['columns']>;

/** A table needs one column of each group. */
const NEEDED = {
  events: [['title', 'name', 'team'], ['start']],
  places: [['name'], ['address', 'postcode', 'town', 'spot', 'lat']],
};
/** What the readers tell apart, and a curator need not. */
const SHOWN_AS: Record<ImportOptions['kind'], Partial<Columns>> = {
  events: { name: 'title' },
  places: { amenity: 'type' },
};

interface Props extends Pick<ImportOptions, 'kind'> {
  table: ImportTable;
  busy?: boolean;
  /** Takes only the columns that were changed. */
  onApply: (columns: Columns) => void;
  onClose: () => void;
}

/** Where a curator says which column is which. */
export function ColumnsSheet({ kind, table, busy, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<Columns>({});
  const [picking, setPicking] = useState<ImportTable[number]>();
  const options = ([IGNORED_COLUMN, ...IMPORT_COLUMNS[kind]] as const).map((value) => ({
    value,
    label: t(`imports.columns.uses.${value}`),
  }));
  const meaningOf = ({ key, meaning }: ImportTable[number]): Columns[string] =>
    choices[key] ??
    SHOWN_AS[kind][meaning ?? ''] ??
    (meaning as Columns[string] | null) ??
    IGNORED_COLUMN;
  const isComplete = NEEDED[kind].every((group) =>
    table.some((column) => group.includes(meaningOf(column))),
  );

  return (
    <Sheet
      title={t('imports.columns.title')}
      onClose={useGuardedClose(Object.keys(choices).length > 0, onClose)}
      footer={
        <Button
          label={t('common.apply')}
          busy={busy}
          disabled={!isComplete}
          onPress={() => onApply(choices)}
        />
      }
    >
      <Text variant="small" color="softInk">
        {t(`imports.columns.${kind}`)}
      </Text>
      <RowGroup>
        {table.map((column, index) => (
          <ListRow
            key={index}
            title={column.key}
            subtitle={column.sample}
            value={t(`imports.columns.uses.${meaningOf(column)}`)}
            onPress={() => setPicking(column)}
          />
        ))}
      </RowGroup>
      {picking && (
        <OptionSheet
          title={t('imports.columns.question', { name: picking.key })}
          options={options}
          value={meaningOf(picking)}
          onPick={(meaning) => {
            setChoices({ ...choices, [picking.key]: meaning });
            setPicking(undefined);
          }}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Sheet>
  );
}

/** The way to the sheet for a table that could be read. */
export function ColumnsRow({
  send,
  ...table
}: Pick<Props, 'kind' | 'table'> & { send: (columns: Columns) => { unwrap(): Promise<unknown> } }) {
  const { t } = useTranslation();
  const [write, reasonText] = [useWrite(), useReasonText()];
  const [state, setState] = useState<'closed' | 'open' | 'sending'>('closed');

  async function apply(columns: Columns): Promise<void> {
    setState('sending');
    const isSaved = await write(() => send(columns), {
      onError(error) {
        const { reason } = fileRefusalOf(error);
        if (reason) showToast({ message: reasonText(reason), tone: 'danger' });
        return Boolean(reason);
      },
    });
    setState(isSaved ? 'closed' : 'open');
  }

  return (
    <>
      <ListRow
        icon={Columns3}
        title={t('imports.columns.title')}
        onPress={() => setState('open')}
      />
      {state !== 'closed' && (
        <ColumnsSheet
          {...table}
          busy={state === 'sending'}
          onApply={(columns) => void apply(columns)}
          onClose={() => setState('closed')}
        />
      )}
    </>
  );
}
