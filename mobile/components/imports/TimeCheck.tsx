import type { ImportReport } from '@debei/core/schemas/imports';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useRereadImportMutation } from '@/api/imports';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';

/** Nothing in a feed shows that all its times are an hour off. One look at the organiser's page does. */
export function TimeCheck({
  id,
  report: { sample, format: fileFormat, isFetched, utcIsLocal = false },
}: {
  id: string;
  report: ImportReport;
}) {
  const { t } = useTranslation();
  const [format, write] = [useFormat(), useWrite()];
  const [reread, { isLoading }] = useRereadImportMutation();
  if (!sample || (fileFormat === 'table' && !isFetched)) return null;
  const { title, startAt, link } = sample;
  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        title={t('imports.times.question', { time: format.time(startAt) })}
        subtitle={t('imports.times.text', { title, when: format.when({ startAt, allDay: false }) })}
        onPress={link ? () => void Linking.openURL(link) : undefined}
      />
      <SwitchRow
        title={t('imports.times.switch')}
        subtitle={t('imports.times.switchHint')}
        value={utcIsLocal !== isLoading}
        onChange={(value) => void (isLoading || write(() => reread({ id, utcIsLocal: value })))}
      />
    </RowGroup>
  );
}
