import type { ChatDetail, ChatSummary } from '@debei/core/schemas/chat';
import { dotted } from '@debei/core/text';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '@/components/pictures/Cover';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { themedStyles } from '@/theme/themedStyles';
import { ChatOptionsSheet } from './ChatOptionsSheet';
import { useMute } from './useMute';
import { useOpenEvent } from './useOpenEvent';

/** On a narrower screen the title needs the picture's room. */
const WIDTH_FOR_PICTURE = 360;

interface Props {
  chat: ChatSummary | ChatDetail;
}

function EventLink({ chat }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const openEvent = useOpenEvent(chat.eventId);
  const count = 'goingCount' in chat ? chat.goingCount : 0;
  const going = count > 0 && t('chat.going', { number: format.number(count) });
  const facts = chat.isPoll
    ? t('plans.poll.options', { count: 1 })
    : dotted(format.when(chat), going);
  return (
    <Touchable accessibilityHint={t('chat.viewEvent')} onPress={openEvent} style={styles.event}>
      {width >= WIDTH_FOR_PICTURE && (
        <Cover subject={{ ...chat, id: chat.eventId }} iconSize={18} style={styles.picture} />
      )}
      <View style={styles.fill}>
        <Text variant="strong" level={1} numberOfLines={1}>
          {chat.title}
        </Text>
        <Text variant="small" color="softInk" numberOfLines={1}>
          {chat.status === 'cancelled' ? t('chat.cancelled') : facts}
        </Text>
      </View>
    </Touchable>
  );
}

function Actions({ chat }: Props) {
  const { t } = useTranslation();
  const mute = useMute(chat.eventId);
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <>
      {chat.access === 'write' && (
        <IconButton
          icon={chat.muted ? BellOff : Bell}
          color={chat.muted ? 'accent' : 'ink'}
          label={t('chat.mute.label')}
          selected={chat.muted}
          onPress={() => mute(!chat.muted)}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        variant="plain"
        label={t('chat.options')}
        onPress={() => setShowsOptions(true)}
      />
      {showsOptions && <ChatOptionsSheet chat={chat} onClose={() => setShowsOptions(false)} />}
    </>
  );
}

export function ChatHeader({ chat }: Partial<Props>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack('/chats');
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        <IconButton icon={ArrowLeft} variant="plain" label={t('common.back')} onPress={goBack} />
        {chat ? (
          <EventLink chat={chat} />
        ) : (
          <Text variant="heading" level={1}>
            {t('chat.title')}
          </Text>
        )}
        {chat?.joined && <Actions chat={chat} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.line },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  event: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.sm,
  },
  picture: { width: 42, height: 42, borderRadius: radius.chip },
  fill: { flex: 1 },
}));
