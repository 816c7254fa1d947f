import type { EventDetail } from '@debei/core/schemas/event';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { PersonSheet } from '@/components/people/PersonSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Description } from './Description';
import { isHosting } from './standing';

/** What the event is, and who is behind it. */
export function AboutCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const [showsHost, setShowsHost] = useState(false);
  const { description, group, organiser, link } = event;
  const host = isHosting(event) ? null : event.host;
  return (
    <>
      {description ? (
        <Card>
          <SectionHeading inCard title={t('event.about.title')} />
          <Description text={description} />
        </Card>
      ) : null}
      {host || group || organiser || link ? (
        <RowGroup>
          {host && (
            <ListRow
              leading={<Avatar user={host} size={32} />}
              title={host.displayName}
              subtitle={t('event.about.host')}
              onPress={() => setShowsHost(true)}
            />
          )}
          {group && (
            <ListRow
              leading={<IconTile icon={Users} groupColor={group.color} />}
              title={group.name}
              subtitle={t('event.about.group')}
              onPress={() => router.navigate(`/groups/${group.id}`)}
            />
          )}
          {organiser ? (
            <ListRow icon={Megaphone} title={organiser} subtitle={t('event.about.organiser')} />
          ) : null}
          {link ? (
            <ListRow
              icon={ExternalLink}
              title={t('event.about.link')}
              subtitle={new URL(link).hostname}
              onPress={() => void Linking.openURL(link)}
            />
          ) : null}
        </RowGroup>
      ) : null}
      <PersonSheet person={showsHost ? host : null} onClose={() => setShowsHost(false)} />
    </>
  );
}
