import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QueryState } from '@/components/shell/QueryState';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { palettes } from '@/theme/colors';
import { radius, space } from '@/theme/tokens';
import { useFriendCode } from './useFriendCode';

const CODE_SIZE = 200;
// Dark on light in both schemes, because not every scanner reads an inverted code.
const { ink, surface } = palettes.light;

export function MyCode() {
  const { t } = useTranslation();
  const me = useMe();
  const { code, share } = useFriendCode();
  return (
    <QueryState query={code} skeleton={<Skeleton width="100%" height={420} radius={radius.card} />}>
      {({ url }) => (
        <>
          <Card style={styles.card}>
            <Avatar user={me} size={56} />
            <View style={styles.names}>
              <Text variant="heading" align="center">
                {me.displayName}
              </Text>
              <Text color="softInk" align="center" selectable>{`@${me.username}`}</Text>
            </View>
            <View
              accessible
              role="img"
              aria-label={t('friends.code.picture', { username: me.username })}
              style={styles.code}
            >
              <QRCode value={url} size={CODE_SIZE} color={ink} backgroundColor={surface} />
            </View>
            <Text variant="small" color="softInk" align="center">
              {t('friends.code.hint')}
            </Text>
          </Card>
          <Button icon={Share2} label={t('friends.code.share')} onPress={share} />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  names: { alignSelf: 'stretch' },
  code: { padding: space.xl, borderRadius: radius.row, backgroundColor: surface },
});
