import type { EventDetail } from '@debei/core/schemas/event';
import { effectiveEnd, msOf } from '@debei/core/time';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { CompanyCard } from '@/components/company/CompanyCard';
import { LeadsToCard } from '@/components/company/LeadsToCard';
import { useShareLink } from '@/components/invite/useShareLink';
import { EventChanges } from '@/components/news/WhatChanged';
import { PushOffer } from '@/components/notifications/PushOffer';
import { PlanNotices } from '@/components/plans/PlanNotices';
import { PollCard } from '@/components/plans/PollCard';
import { isVoting } from '@/components/plans/standing';
import { IconButton } from '@/components/ui/IconButton';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { useNow } from '@/hooks/useNow';
import { useRoom } from '@/hooks/useRoom';
import { AboutCard } from './AboutCard';
import { AnswerBar } from './AnswerBar';
import { DateSwitcher } from './DateSwitcher';
import { EventNotices } from './EventNotices';
import { HeroHeader } from './HeroHeader';
import { HeroScreen } from './HeroScreen';
import { HostTools } from './HostTools';
import { OtherShowings } from './OtherShowings';
import { PlaceCard } from './PlaceCard';
import { ReportEvent } from './ReportEvent';
import { SharePrompt } from './SharePrompt';
import { TitleCard } from './TitleCard';
import { TurnoutCard } from './TurnoutCard';
import { isHostAlone, isHosting, isOpen } from './standing';
import { useAddToCalendar } from './useAddToCalendar';

interface Props {
  event: EventDetail;
  /** The date in the address, which may have been skipped since. */
  askedDate?: string;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function EventDetails({ event, askedDate, refreshControl }: Props) {
  const { t } = useTranslation();
  const { share, linkSheet } = useShareLink(event, {
    plain: event.visibility === 'public' && !isHosting(event),
  });
  const addToCalendar = useAddToCalendar(event);
  const isOver = msOf(effectiveEnd(event.occurrence)) <= useNow();
  const { isWide } = useRoom();

  // Once the title moves into the bar, it leaves room for two buttons, or one on a narrow screen.
  const actions = (collapsed: boolean) => (
    <>
      {(!collapsed || (isWide && !event.canEdit)) && (
        <IconButton icon={CalendarPlus} label={t('event.addToCalendar')} onPress={addToCalendar} />
      )}
      {event.canEdit && (!collapsed || isWide) && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.push(`/events/${event.id}/edit`)}
        />
      )}
      <IconButton icon={Share2} label={t('invite.share')} onPress={share} />
    </>
  );

  return (
    <HeroScreen
      subject={event}
      refreshControl={refreshControl}
      header={(collapsed) => (
        <HeroHeader
          title={event.title}
          collapsed={collapsed}
          actions={isOpen(event) && actions(collapsed)}
        />
      )}
      footer={event.canTakePart && <AnswerBar event={event} isOver={isOver} />}
    >
      <TitleCard event={event} />
      <EventChanges key={event.id} event={event} askedDate={askedDate} />
      <EventNotices event={event} askedDate={askedDate} />
      <PlanNotices event={event} />
      <LeadsToCard event={event} />
      <SharePrompt event={event} onShare={share} />
      <DateSwitcher event={event} />
      <OtherShowings event={event} />
      {isVoting(event) && <PollCard event={event} />}
      {/* It appears with the first yes, and must not move the days from under the finger. */}
      {!isHostAlone(event) && <PushOffer event={event} />}
      {!isVoting(event) && <WeatherCard event={event} />}
      <TurnoutCard event={event} isOver={isOver} />
      <CompanyCard event={event} />
      <AboutCard event={event} />
      <PlaceCard event={event} />
      {event.canEdit && <HostTools event={event} isOver={isOver} />}
      {!event.canEdit && <ReportEvent id={event.id} />}
      {linkSheet}
    </HeroScreen>
  );
}
