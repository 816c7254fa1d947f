import { dotted } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import Vote from 'lucide-react-native/icons/vote';
import { useTranslation } from 'react-i18next';
import { useGroupPlansQuery } from '@/api/groups';
import { openEvent } from '@/components/cards/openEvent';
import { DateBadge } from '@/components/ui/DateBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFormat } from '@/hooks/useFormat';

export function GroupPlans({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: plans = [], isLoading } = useGroupPlansQuery(groupId);
  if (isLoading) return <SkeletonRows count={1} leading="avatar" />;
  if (plans.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('company.team.plans')} />
      <RowGroup>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            leading={
              plan.isPoll ? (
                <IconTile icon={Vote} size={52} />
              ) : (
                <DateBadge solid day={dayOf(plan.startAt)} />
              )
            }
            title={plan.title}
            subtitle={
              plan.isPoll
                ? t('plans.poll.options', { count: 1 })
                : [
                    dotted(
                      format.when(plan),
                      plan.recurrence === 'weekly' && t('invite.link.weekly'),
                    ),
                    t('event.turnout.going', { number: format.number(plan.counts.going) }),
                  ].join('\n')
            }
            onPress={() => openEvent(plan)}
          />
        ))}
      </RowGroup>
    </>
  );
}
