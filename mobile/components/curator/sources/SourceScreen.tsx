import type { SourceDetail } from '@debei/core/schemas/sources';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditSourceMutation, useRemoveSourceMutation, useSourceQuery } from '@/api/sources';
import { ColumnsRow } from '@/components/imports/ColumnsSheet';
import { ImportLineRow } from '@/components/imports/ImportLineRow';
import { Remarks } from '@/components/imports/Remarks';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useFormat } from '@/hooks/useFormat';
import { SourceTask } from '../tasks/SourceTask';
import { SourceSheet } from './SourceSheet';
import { useRenewal } from './useRenewal';

const SOURCES = '/curator?section=sources';

function SourceDetails({ source }: { source: SourceDetail }) {
  const { t } = useTranslation();
  const [format, ask] = [useFormat(), useConfirmedWrite()];
  const [editSource] = useEditSourceMutation();
  const [removeSource] = useRemoveSourceMutation();
  const [editing, setEditing] = useState(false);
  const renewal = useRenewal(source);
  const { id, address, report, need, eventCount: count } = source;
  const when = (startAt: string): { when: string } => ({
    when: format.when({ startAt, allDay: false }),
  });

  const remove = (): Promise<void> =>
    ask({
      title: t('sources.remove.question'),
      message: t('sources.remove.text'),
      confirmLabel: t('sources.remove.label'),
      cancelLabel: t('event.tools.keep'),
      danger: true,
      send: () => removeSource(id),
      done: t('sources.remove.done'),
      onSuccess: () => router.dismissTo(SOURCES),
    });

  const lists = [
    { title: t('sources.heldList'), lines: source.held, total: source.heldCount },
    { title: t('sources.refusedList'), lines: report?.lines ?? [], total: source.refusedCount },
  ].filter(({ lines }) => lines.length > 0);

  return (
    <>
      <SourceTask source={source} isOpen />
      <Remarks remarks={report?.remarks.filter(({ code }) => code === 'unclearTitles') ?? []} />
      <Card>
        <Fact icon={address ? Link : FileUp} text={address ?? t('sources.uploaded')} />
        <Fact
          icon={Clock}
          text={t(address ? 'sources.checkedAt' : 'sources.uploadedAt', when(source.checkedAt))}
        />
        <Fact icon={RefreshCw} text={t('sources.changedAt', when(source.changedAt))} />
        {(!need || need === 'held') && (
          <Button {...renewal} variant={need ? 'secondary' : 'primary'} />
        )}
      </Card>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          title={t('curator.events.tab')}
          value={t('sources.coming', { count })}
          onPress={() => router.dismissTo(`/curator?section=events&sourceId=${id}`)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('sources.settings')}
          onPress={() => setEditing(true)}
        />
        {address && report?.table && (
          <ColumnsRow
            kind="events"
            table={report.table}
            send={(columns) => editSource({ id, columns: { ...source.columns, ...columns } })}
          />
        )}
        <ListRow
          danger
          icon={Trash}
          title={t('sources.remove.label')}
          chevron={false}
          onPress={() => void remove()}
        />
      </RowGroup>
      {lists.map(({ title, lines, total }) => [
        <SectionHeading key={title} title={title} detail={format.number(total)} />,
        <RowGroup key={`${title} lines`}>
          {lines.map((line, index) => (
            <ImportLineRow key={index} line={line} />
          ))}
        </RowGroup>,
      ])}
      {editing && <SourceSheet source={source} onClose={() => setEditing(false)} />}
    </>
  );
}

export function SourceScreen() {
  const { t } = useTranslation();
  const { id = '-' } = useLocalSearchParams<{ id?: string }>();
  const query = useSourceQuery(id, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      header={
        <BackHeader
          title={query.currentData?.name ?? t('desk.columns.source')}
          fallback={SOURCES}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {(source) => <SourceDetails source={source} />}
      </QueryState>
    </Screen>
  );
}
