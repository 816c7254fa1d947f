import type { EventDetail } from '@debei/core/schemas/event';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteButton } from '@/components/invite/InviteButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { isHostAlone } from './standing';

interface Props {
  event: EventDetail;
  onShare: () => void;
}

/** The next step after making a plan, until somebody else knows of it. */
export function SharePrompt({ event, onShare }: Props) {
  const { t } = useTranslation();
  if (!isHostAlone(event)) return null;
  return (
    <Card tinted>
      <SectionHeading inCard title={t('invite.prompt.title')} />
      <Text variant="small">{t('invite.prompt.text')}</Text>
      <View style={styles.buttons}>
        <Button compact icon={Share2} label={t('invite.prompt.send')} onPress={onShare} />
        <InviteButton event={event} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginBottom: -space.xs },
});
