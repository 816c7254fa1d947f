import type { OpenInvitation } from '@debei/core/schemas/calendar';
import type { EventDetail } from '@debei/core/schemas/event';
import { dotted } from '@debei/core/text';
import type { Answer } from '@debei/core/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswerEventMutation, useWithdrawAnswerMutation } from '@/api/events';
import { openEvent } from '@/components/cards/openEvent';
import { AnswerButtons } from '@/components/event/AnswerButtons';
import { mustWait } from '@/components/plans/standing';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';

export function InvitationCard({ invitation }: { invitation: OpenInvitation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const [answerEvent] = useAnswerEventMutation();
  const [withdraw] = useWithdrawAnswerMutation();
  const [chosen, setChosen] = useState<Answer | null>(null);
  const { id, title, invitedBy, invitedDate, recurrence, optionCount } = invitation;
  const date = { id, occurrenceDate: invitedDate ?? undefined };

  function undo(): void {
    void write(() => withdraw(date), { onSuccess: () => setChosen(null) });
  }

  async function choose(answer: Answer): Promise<void> {
    if (answer === chosen) return;
    setChosen(answer);
    const onSuccess = ({ myWaitingPlace }: EventDetail): void =>
      showToast({
        message: t(
          myWaitingPlace ? 'plans.places.joined' : `calendar.invitations.answered.${answer}`,
          { title },
        ),
        action: { label: t('common.undo'), onPress: undo },
      });
    if (!(await write(() => answerEvent({ ...date, answer }), { onSuccess }))) setChosen(null);
  }

  return (
    <Card compact>
      <Touchable onPress={() => openEvent(invitation)} style={styles.summary}>
        <Avatar user={invitedBy} size={40} />
        <View style={styles.words}>
          <Text variant="label" color="accent" numberOfLines={2}>
            {invitedBy
              ? t('calendar.invitations.by', { name: invitedBy.displayName })
              : t('calendar.invitations.anonymous')}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="softInk" numberOfLines={2}>
            {dotted(
              optionCount
                ? t('plans.poll.options', { count: optionCount })
                : format.when(invitation),
              recurrence === 'weekly' && !invitedDate && t('calendar.weekly'),
              invitation.placeName ?? invitation.freeAddress,
            )}
          </Text>
        </View>
      </Touchable>
      {optionCount ? (
        <Button
          variant="secondary"
          label={t('plans.poll.vote')}
          onPress={() => openEvent(invitation)}
        />
      ) : (
        <AnswerButtons
          label={t('calendar.invitations.answer', { title })}
          chosen={chosen}
          isFull={mustWait(invitation)}
          vanishes
          onChoose={(answer) => void choose(answer)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
