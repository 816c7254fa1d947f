import type { ImportOptions, ImportReport, ImportRun } from '@debei/core/schemas/imports';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { isGone } from '@/api/errors';
import {
  useConfirmImportMutation,
  useGetImportQuery,
  useImportState,
  useRereadImportMutation,
} from '@/api/imports';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { ColumnsRow } from './ColumnsSheet';
import { ImportProgress } from './ImportProgress';
import { ImportReportView } from './ImportReportView';
import { TimeCheck } from './TimeCheck';

type Kind = ImportOptions['kind'];

const POLL_MS = 500;

const changesIn = ({ counts }: ImportReport): number =>
  counts.created + counts.updated + counts.cancelled + counts.left;

function NextStep({ run: { id, state, report }, kind }: { run: ImportRun; kind: Kind }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const write = useWrite();
  const [confirmImport, { isLoading }] = useConfirmImportMutation();
  const count = report ? changesIn(report) : 0;

  if (state === 'done' || (state === 'previewed' && count === 0 && !report?.isFetched)) {
    const hasHeld = report?.remarks.some(({ code }) => code === 'heldCount');
    return (
      <Button
        label={t('common.done')}
        onPress={() => router.dismissTo(`/curator?section=${hasHeld ? 'tasks' : kind}`)}
      />
    );
  }
  return (
    <Button
      label={
        state === 'failed'
          ? t('common.retry')
          : count === 0
            ? t('imports.saveSource')
            : t('imports.confirm', { count, number: format.number(count) })
      }
      busy={isLoading}
      onPress={() => void write(() => confirmImport(id))}
    />
  );
}

function RunState({ run: { id, state, percent, report }, kind }: { run: ImportRun; kind: Kind }) {
  const { t } = useTranslation();
  const [reread] = useRereadImportMutation();
  if (state === 'failed')
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('imports.failed.title')}
        text={t('imports.failed.text')}
      />
    );
  if (state === 'running' || !report) return <ImportProgress percent={percent} />;
  return (
    <>
      {state === 'done' ? (
        <Banner
          icon={CircleCheck}
          tone="positive"
          title={report.source}
          message={t(report.isFetched ? 'imports.doneFetched' : 'imports.done')}
        />
      ) : (
        <Banner
          icon={Eye}
          title={report.source}
          message={t(changesIn(report) > 0 ? 'imports.notSavedYet' : 'imports.nothingNew')}
        />
      )}
      {state === 'previewed' && <TimeCheck id={id} report={report} />}
      {state === 'previewed' && report.table && (
        <RowGroup>
          <ColumnsRow
            kind={kind}
            table={report.table}
            send={(columns) => reread({ id, columns })}
          />
        </RowGroup>
      )}
      <ImportReportView key={Object.values(report.counts).join()} report={report} />
    </>
  );
}

export function ImportRunScreen({ id, kind }: { id: string; kind: Kind }) {
  const { t } = useTranslation();
  const router = useRouter();
  const form = `/curator/import?kind=${kind}` as const;
  const { data, error } = useImportState(id);
  const run = isGone(error) ? undefined : data;
  const isRunning = run?.state === 'running';
  const query = useGetImportQuery(id, { pollingInterval: isRunning ? POLL_MS : 0 });

  return (
    <Screen
      header={
        <BackHeader
          title={t(run?.state === 'previewed' ? 'imports.previewTitle' : 'imports.title')}
          fallback={form}
        />
      }
      footer={run && !isRunning && <NextStep run={run} kind={kind} />}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows />}
        gone={
          <EmptyState
            icon={FileUp}
            title={t('imports.gone.title')}
            text={t('imports.gone.text')}
            action={{
              label: t('imports.choose'),
              onPress: () => router.replace(form),
            }}
          />
        }
      >
        {(loaded) => <RunState run={loaded} kind={kind} />}
      </QueryState>
    </Screen>
  );
}
