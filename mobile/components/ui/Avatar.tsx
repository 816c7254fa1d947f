import { GROUP_COLORS } from '@debei/core/vocabulary';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';
import { fractionOf } from '@/theme/variation';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

export interface AvatarUser {
  id: string;
  displayName: string;
  avatarUrl: string | null;
}

interface Props {
  /** Null for a deleted account. */
  user: AvatarUser | null;
  size?: number;
}

const fills = Object.values(GROUP_COLORS);

/** Decorative: the name stands beside it. The initial stays until, and unless, the picture loads. */
export function Avatar({ user, size = 40 }: Props) {
  const { colors } = useTheme();
  const backgroundColor = user
    ? fills[Math.floor(fractionOf(user.id) * fills.length)]
    : colors.grey;
  const [initial] = user?.displayName.toUpperCase().match(/[\p{L}\p{N}]/u) ?? [];
  const fontSize = Math.max(12, Math.round(size * 0.44));
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          weight="bold"
          color="onArtwork"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: size }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.55} color="onArtwork" />
      )}
      {user?.avatarUrl ? <Photo uri={user.avatarUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
});
