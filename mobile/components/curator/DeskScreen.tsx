import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useOnline';
import { DeskPlaces } from './DeskPlaces';
import { DeskTabs, SECTIONS } from './DeskTabs';
import { DeskEvents } from './events/DeskEvents';
import { ReportQueue } from './ReportQueue';
import { RequestQueue } from './RequestQueue';
import { DeskSources } from './sources/DeskSources';
import { DeskTasks } from './tasks/DeskTasks';
import { useDeskFrame, useWideDesk } from './useWideDesk';

const LISTS = {
  tasks: DeskTasks,
  events: DeskEvents,
  places: DeskPlaces,
  sources: DeskSources,
  requests: RequestQueue,
  reports: ReportQueue,
};
const FORMS = {
  events: '/events/new?visibility=public',
  places: '/curator/place',
  sources: '/curator/import?from=address',
} as const;

export function DeskScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const isWide = useWideDesk();
  const asked = useLocalSearchParams<{ section?: string }>().section;
  const section = SECTIONS.find((name) => name === asked) ?? 'tasks';
  const List = LISTS[section];
  useDeskFrame();

  const tabs = (
    <DeskTabs selected={section} onSelect={(chosen) => router.setParams({ section: chosen })} />
  );
  const create = (section === 'events' || section === 'places' || section === 'sources') && {
    label: t(`curator.${section}.create`),
    onPress: () => router.push(FORMS[section]),
  };
  const isQueue = section === 'requests' || section === 'reports';

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={t('profile.desk')}
          fallback="/profile"
          actions={
            isWide && create && <Button {...create} compact icon={Plus} disabled={!online} />
          }
        />
      }
      fab={
        !isWide &&
        create && <Fab {...create} refusal={online ? undefined : t('errors.offlineWrite')} />
      }
    >
      {tabs}
      <View style={[styles.list, isQueue && styles.column]}>
        <List />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { width: '100%', maxWidth: 760 },
});
