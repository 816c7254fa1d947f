import { lastDateOf } from '@debei/core/recurrence';
import type { PublicRequest } from '@debei/core/schemas/curation';
import { dotted } from '@debei/core/text';
import { whereInWords } from '@debei/core/where';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveRequestMutation } from '@/api/curation';
import { isTransient, type RequestError } from '@/api/errors';
import { PersonRow } from '@/components/people/PersonRow';
import { PictureThumb } from '@/components/pictures/PictureThumb';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { categoryMotifs } from '@/theme/motifs';
import { ButtonPair } from './ButtonPair';
import { DeclineSheet } from './DeclineSheet';

interface Props {
  request: PublicRequest;
  /** The server refused, since this is no longer how the request stands. */
  onOutdated: () => void;
  onClose: () => void;
}

/** Shows, uncut, everything that approving would publish. */
export function RequestSheet({ request, onOutdated, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const [approve, approving] = useApproveRequestMutation();
  const [isDeclining, setDeclining] = useState(false);
  const { id, revision, host, category, occurrence, recurrenceUntil } = request;
  const where = whereInWords(request);
  const weekly = recurrenceUntil
    ? t('curator.requests.weeklyUntil', {
        date: format.shortDate(lastDateOf(occurrence.startAt, recurrenceUntil)),
      })
    : t('invite.link.weekly');

  const onError = (error: RequestError): void => void (isTransient(error) || onOutdated());

  const publish = (): Promise<boolean> =>
    write(() => approve({ id, revision }), {
      onError,
      onSuccess() {
        onClose();
        showToast({
          message: t('curator.requests.approved'),
          tone: 'positive',
          action: { label: t('curator.view'), onPress: () => router.push(`/events/${id}`) },
        });
      },
    });

  return (
    <Sheet
      title={t('curator.requests.title')}
      onClose={onClose}
      footer={
        <ButtonPair
          no={{
            label: t('curator.requests.decline'),
            onPress: () => setDeclining(true),
          }}
          yes={{
            label: t('curator.requests.approve'),
            busy: approving.isLoading,
            onPress: publish,
            variant: 'positive',
          }}
        />
      }
    >
      {request.wasPublic && <Banner icon={Pencil} message={t('company.review.edited')} />}
      <Card>
        <Tag icon={categoryMotifs[category].icon} label={t(`vocabulary.category.${category}`)} />
        <Text variant="heading" level={3} selectable>
          {request.title}
        </Text>
        <Fact icon={Clock} text={format.timeRange({ ...occurrence, allDay: request.allDay })} />
        {request.recurrence === 'weekly' && <Fact icon={Repeat} text={weekly} />}
        <Fact icon={MapPin} text={where ?? t('curator.requests.nowhere')} />
        {request.otherAddresses.map((address) => (
          <Fact key={address} icon={MapPin} text={address} />
        ))}
        {request.price || request.ticketLink ? (
          <Fact icon={Ticket} text={dotted(request.price, request.ticketLink)} />
        ) : null}
        {request.organiser ? <Fact icon={Megaphone} text={request.organiser} /> : null}
        {request.link ? <Fact icon={Link} text={request.link} /> : null}
        {request.description ? <Text selectable>{request.description}</Text> : null}
        {request.picture && <PictureThumb picture={request.picture} />}
      </Card>
      <RowGroup>
        <PersonRow person={host}>
          <Text variant="small" color="softInk">
            {t(request.showHost ? 'company.review.named' : 'company.review.unnamed')}
          </Text>
        </PersonRow>
      </RowGroup>
      <Text variant="small" color="softInk">
        {t('curator.requests.hint')}
      </Text>
      {isDeclining && (
        <DeclineSheet
          request={request}
          onDeclined={onClose}
          onError={onError}
          onClose={() => setDeclining(false)}
        />
      )}
    </Sheet>
  );
}
