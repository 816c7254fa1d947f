import { installedAppUrl } from '@debei/core/links/addresses';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { whereInWords } from '@debei/core/where';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { HeroScreen } from '@/components/event/HeroScreen';
import { WhenAndWhere } from '@/components/event/WhenAndWhere';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useOptionalMe } from '@/hooks/useMe';
import { themedStyles } from '@/theme/themedStyles';

const IN_BROWSER = Platform.OS === 'web';

interface Props {
  token: string;
  preview: InvitePreview;
  onJoin: () => void;
  isJoining: boolean;
}

/** Laid out like the server's page for the link, which it replaces. */
export function Invitation({ token, preview, onJoin, isJoining }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useOptionalMe();
  const name = preview.hostFirstName;

  const brand = (
    <View style={styles.brand}>
      <Text variant="heading" color="accent">
        Debei
      </Text>
    </View>
  );
  const buttons = (
    <>
      <Button label={t('invite.link.join')} busy={isJoining} onPress={onJoin} />
      {IN_BROWSER && (
        <Button
          variant="secondary"
          label={t('invite.link.openInApp')}
          onPress={() => void openURL(installedAppUrl(token))}
        />
      )}
    </>
  );

  return (
    <HeroScreen
      subject={{ ...preview, id: preview.eventId }}
      header={() => (me ? <BackHeader /> : brand)}
      footer={buttons}
    >
      <Card>
        <View style={styles.tags}>
          <Tag label={name ? t('invite.link.invitedBy', { name }) : t('invite.link.invited')} />
          {preview.recurrence === 'weekly' && (
            <Tag tone="neutral" label={t('invite.link.weekly')} />
          )}
        </View>
        <Text variant="subtitle" level={1}>
          {preview.title}
        </Text>
        <WhenAndWhere when={preview} where={whereInWords(preview)} />
      </Card>
      {!me && (
        <Card>
          <SectionHeading
            inCard
            title={t(IN_BROWSER ? 'invite.link.howTitle' : 'invite.signInTitle')}
          />
          <Text color="softInk">{t('invite.link.howText')}</Text>
        </Card>
      )}
    </HeroScreen>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  brand: {
    alignSelf: 'flex-start',
    margin: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
