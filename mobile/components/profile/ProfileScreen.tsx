import { router, useScrollToTop } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useLegalLinksQuery } from '@/api/auth';
import { useLegalPages } from '@/components/auth/useLegalPages';
import { DeskLink } from '@/components/curator/DeskLink';
import { InterestsRow } from '@/components/interests/InterestsRow';
import { PersonaliseSwitch } from '@/components/interests/PersonaliseSwitch';
import { LocationSettings } from '@/components/location/LocationSettings';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TabHeader } from '@/components/ui/TabHeader';
import { useMe } from '@/hooks/useMe';
import { AccountSection } from './account/AccountSection';
import { DeleteAccountSheet } from './account/DeleteAccountSheet';
import { SignOutRow } from './account/SignOutRow';
import { CalendarFeedRow } from './CalendarFeedRow';
import { ContactRow } from './ContactRow';
import { DisplaySettings } from './DisplaySettings';
import { IdentityCard } from './IdentityCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const legalPages = useLegalPages();
  const contact = useLegalLinksQuery().data?.contact;
  const [deleting, setDeleting] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const myCode = (
    <IconButton
      icon={QrCode}
      label={t('profile.myCode')}
      onPress={() => router.push('/friends/code')}
    />
  );

  return (
    <Screen
      tab
      scrollRef={scrollRef}
      header={<TabHeader title={t('tabs.profile')} actions={myCode} />}
    >
      <IdentityCard />
      {me.role === 'curator' && <DeskLink />}

      <SectionHeading title={t('profile.sections.forYou')} />
      <RowGroup>
        <InterestsRow />
        <LocationSettings />
        <PersonaliseSwitch icon={Sparkles} />
      </RowGroup>

      <SectionHeading title={t('notifications.title')} />
      <NotificationSettings />

      <SectionHeading title={t('device.feed.heading')} />
      <CalendarFeedRow />

      <SectionHeading title={t('profile.sections.display')} />
      <DisplaySettings />

      <SectionHeading title={t('profile.sections.account')} />
      <AccountSection />

      <SectionHeading title={t('profile.sections.about')} />
      <RowGroup>
        <ListRow
          icon={Megaphone}
          title={t('sources.offer.title')}
          subtitle={t('sources.offer.hint')}
          onPress={() => router.push('/offer')}
        />
        {contact ? <ContactRow address={contact} /> : null}
        {legalPages.map(({ label, onPress }) => (
          <ListRow key={label} icon={FileText} title={label} onPress={onPress} />
        ))}
        <ListRow
          icon={Info}
          title={t('profile.credits.title')}
          onPress={() => router.push('/credits')}
        />
      </RowGroup>

      <RowGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          danger
          title={t('account.deletion.label')}
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
