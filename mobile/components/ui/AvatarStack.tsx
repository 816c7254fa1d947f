import { View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Avatar, type AvatarUser } from './Avatar';

interface Props {
  users: readonly AvatarUser[];
  size?: number;
  max?: number;
}

export function AvatarStack({ users, size = 24, max = 3 }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {users.slice(0, max).map((user, index) => (
        <View key={user.id} style={[styles.ring, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 2, borderRadius: radius.round, backgroundColor: colors.surface },
}));
