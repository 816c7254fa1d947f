import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFilters } from '@/components/browse/useFilters';
import { NO_FILTERS } from '@/components/discover/filters';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/theme/themedStyles';
import { useFriendCode } from './useFriendCode';

const PASTIMES = ['sport', 'concert', 'food'] as const;

/** In place of the friend list, for someone who has no friends here yet. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { share } = useFriendCode();
  const discovering = useFilters('discover', NO_FILTERS);

  function findCompany(): void {
    discovering.change({ ...NO_FILTERS, meetPeople: true });
    router.navigate('/');
  }
  return (
    <>
      <Card>
        <View style={styles.pictures}>
          {PASTIMES.map((category) => (
            <View key={category} style={styles.ring}>
              <Artwork category={category} seed={category} iconSize={24} style={styles.picture} />
            </View>
          ))}
        </View>
        <Text variant="heading" level={2} align="center">
          {t('friends.welcome.title')}
        </Text>
        <Text color="softInk" align="center" style={styles.text}>
          {t('friends.welcome.text')}
        </Text>
        <Button
          icon={UserRoundPlus}
          label={t('friends.welcome.find')}
          onPress={() => router.push('/friends/add')}
        />
        <Button variant="secondary" icon={Share2} label={t('friends.code.share')} onPress={share} />
      </Card>
      <RowGroup>
        <ListRow
          icon={Compass}
          title={t('friends.welcome.newHere')}
          subtitle={t('friends.welcome.newHereText')}
          onPress={findCompany}
        />
      </RowGroup>
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  pictures: { flexDirection: 'row', justifyContent: 'center' },
  ring: {
    marginHorizontal: -6,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  picture: { width: 56, height: 56, borderRadius: radius.round },
  text: { marginBottom: space.sm },
}));
