import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { Fab } from '@/components/ui/Fab';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useOnline';
import { DeskEvents } from './DeskEvents';
import { DeskPlaces } from './DeskPlaces';
import { DeskTabs, SECTIONS } from './DeskTabs';
import { ReportQueue } from './ReportQueue';
import { RequestQueue } from './RequestQueue';

const LISTS = {
  events: DeskEvents,
  places: DeskPlaces,
  requests: RequestQueue,
  reports: ReportQueue,
};
const FORMS = { events: '/events/new?visibility=public', places: '/curator/place' } as const;

export function DeskScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const asked = useLocalSearchParams<{ section?: string }>().section;
  const section = SECTIONS.find((name) => name === asked) ?? 'events';
  const List = LISTS[section];

  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('profile.desk')} fallback="/profile" />}
      fab={
        (section === 'events' || section === 'places') && (
          <Fab
            label={t(`curator.${section}.create`)}
            refusal={online ? undefined : t('errors.offlineWrite')}
            onPress={() => router.push(FORMS[section])}
          />
        )
      }
    >
      <DeskTabs selected={section} onSelect={(chosen) => router.setParams({ section: chosen })} />
      <List />
    </Screen>
  );
}
