import { lastDateOf } from '@debei/core/recurrence';
import type { PublicRequest } from '@debei/core/schemas/curation';
import { whereInWords } from '@debei/core/where';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useApproveRequestMutation, useDeclineRequestMutation } from '@/api/curation';
import { isTransient, type RequestError } from '@/api/errors';
import { PersonRow } from '@/components/people/PersonRow';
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
  const [decline, declining] = useDeclineRequestMutation();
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
      onSuccess({ copyId }) {
        onClose();
        showToast({
          message: t('curator.requests.approved'),
          tone: 'positive',
          action: { label: t('curator.view'), onPress: () => router.push(`/events/${copyId}`) },
        });
      },
    });

  const turnDown = (): Promise<boolean> =>
    write(() => decline({ id, revision }), {
      onError,
      onSuccess() {
        onClose();
        showToast({ message: t('curator.requests.declined') });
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
            busy: declining.isLoading,
            onPress: turnDown,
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
      <Card>
        <Tag icon={categoryMotifs[category].icon} label={t(`vocabulary.category.${category}`)} />
        <Text variant="heading" level={3} selectable>
          {request.title}
        </Text>
        <Fact icon={Clock} text={format.timeRange({ ...occurrence, allDay: request.allDay })} />
        {request.recurrence === 'weekly' && <Fact icon={Repeat} text={weekly} />}
        <Fact icon={MapPin} text={where ?? t('curator.requests.nowhere')} />
        {request.organiser ? <Fact icon={Megaphone} text={request.organiser} /> : null}
        {request.link ? <Fact icon={Link} text={request.link} /> : null}
        {request.description ? <Text selectable>{request.description}</Text> : null}
      </Card>
      <RowGroup>
        <PersonRow person={host} />
      </RowGroup>
      <Text variant="small" color="softInk">
        {t('curator.requests.hint')}
      </Text>
    </Sheet>
  );
}
