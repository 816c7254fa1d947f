import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrigin } from '@/components/location/useOrigin';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { offerDeclined, selectOffer } from '@/store/personaliseOffer';
import { space } from '@/theme/tokens';

/** For those who skipped Setup. Whoever has interests and switched it off is not asked again. */
export function PersonaliseOffer({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useOptionalMe();
  const { origin, isSearching } = useOrigin();
  const { declinedBy } = useAppSelector(selectOffer);
  if (!me) return null;
  const { id, interests, personalise } = me;
  const ranksByDistance = personalise && (origin !== null || isSearching);
  if (declinedBy === id || interests.length > 0 || ranksByDistance) return null;

  return (
    <Card compact flush tinted style={styles.offer}>
      <ListRow
        leading={<Icon icon={Sparkles} color="accent" />}
        title={t('discover.offer.title')}
        subtitle={t('discover.offer.text')}
        onPress={onAccept}
        trailing={
          <IconButton
            icon={X}
            variant="plain"
            color="softInk"
            label={t('discover.offer.dismiss')}
            onPress={() => dispatch(offerDeclined(id))}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: space.gutter, marginTop: space.xs, marginBottom: space.sm },
});
