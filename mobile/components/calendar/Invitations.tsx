import type { OpenInvitation } from '@debei/core/schemas/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { FoldButton } from './FoldButton';
import { InvitationCard } from './InvitationCard';

/** Only the soonest shows at first, so that the day's plans stay in sight. */
export function Invitations({ invitations }: { invitations: readonly OpenInvitation[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const count = invitations.length - 1;
  if (invitations.length === 0) return null;
  return (
    <View role="region" aria-label={t('calendar.invitations.title')}>
      <View style={styles.cards}>
        {(showsAll ? invitations : invitations.slice(0, 1)).map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </View>
      {count > 0 && (
        <View style={styles.more}>
          <FoldButton
            label={showsAll ? t('calendar.fewer') : t('calendar.invitations.more', { count })}
            onPress={() => setShowsAll(!showsAll)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  more: { marginBottom: -space.sm },
});
