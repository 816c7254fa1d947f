import type { Person } from '@debei/core/schemas/user';
import { timeOf } from '@debei/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';
import { StatusMark } from './StatusMark';
import { splitAtLinks } from './links';
import type { Row } from './rows';

const LOOKS = {
  theirs: { text: 'ink', link: 'accent', detail: 'softInk' },
  mine: { text: 'onAccent', link: 'onAccent', detail: 'onAccent' },
  failed: { text: 'ink', link: 'ink', detail: 'danger' },
} as const;

/** Or one message of empty lines would fill fifty screens. */
const closeUp = (text: string): string => text.replace(/\n\s*\n/g, '\n\n');

interface Props {
  row: Row;
  onOptions: () => void;
  onAuthor: (author: Person) => void;
}

export function Bubble({
  row: { author, text, sentAt, status, startsRun },
  onOptions,
  onAuthor,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pieces = useMemo(() => splitAtLinks(closeUp(text)), [text]);
  const side = status ? 'mine' : 'theirs';
  const look = LOOKS[status === 'failed' ? status : side];

  function openOnRightClick(event: { preventDefault: () => void }): void {
    event.preventDefault();
    onOptions();
  }

  return (
    <Pressable
      testID="message"
      onPress={status === 'queued' ? onOptions : undefined}
      onLongPress={onOptions}
      accessibilityActions={[{ name: 'longpress', label: t('chat.message.options') }]}
      onAccessibilityAction={onOptions}
      {...(Platform.OS === 'web' && { onContextMenu: openOnRightClick })}
      style={({ pressed }) => [
        styles.bubble,
        styles[side],
        status === 'failed' && styles.failed,
        pressed && styles.pressed,
      ]}
    >
      {!status && startsRun && (
        <Text
          variant="label"
          weight="bold"
          color={author ? 'accent' : 'softInk'}
          numberOfLines={1}
          onPress={author ? () => onAuthor(author) : undefined}
          onLongPress={onOptions}
          style={styles.name}
        >
          {author?.displayName ?? t('common.deletedUser')}
        </Text>
      )}
      <Text testID="message-text" color={look.text}>
        {pieces.map(({ text: words, href }, index) =>
          href ? (
            <Text
              key={index}
              role="link"
              color={look.link}
              onPress={() => void Linking.openURL(href)}
              onLongPress={onOptions}
              style={styles.link}
            >
              {words}
            </Text>
          ) : (
            words
          ),
        )}
      </Text>
      <View style={styles.details}>
        {(!status || status === 'sent') && (
          <Text variant="caption" color={look.detail}>
            {timeOf(sentAt)}
          </Text>
        )}
        {status && <StatusMark status={status} color={look.detail} />}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors, radius, space, type }) => ({
  bubble: {
    flexShrink: 1,
    minWidth: 76,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.row,
    // In a phone's browser, a long press would select a word as well.
    userSelect: 'none',
    cursor: 'auto',
  },
  theirs: { backgroundColor: colors.surface, borderBottomLeftRadius: space.xs },
  mine: { backgroundColor: colors.accent, borderBottomRightRadius: space.xs },
  failed: { backgroundColor: colors.dangerTint },
  pressed: { opacity: 0.8 },
  // The target reaches to the bubble's edges.
  name: {
    marginTop: -space.sm,
    marginHorizontal: -space.md,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
  },
  link: { textDecorationLine: 'underline' },
  details: {
    minHeight: type.caption.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
}));
