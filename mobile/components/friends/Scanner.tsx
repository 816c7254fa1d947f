import { usernameInLink } from '@debei/core/friend-link';
import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { serverOrigin } from '@/services/serverOrigin';
import { themedStyles } from '@/theme/themedStyles';
import { useCamera } from './useCamera';
import { useFriendCode } from './useFriendCode';

export function Scanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { camera } = useServices();
  const { state, ask, fail } = useCamera();
  const { code } = useFriendCode();
  const [scanned, setScanned] = useState<string | null>(null);
  const username = scanned && usernameInLink(scanned, code.data?.origin ?? serverOrigin);

  // The camera reports one code many times a second, and this runs once for it.
  useEffect(() => {
    if (username) router.replace(`/u/${username}`);
  }, [router, username]);

  const retry = { label: t('common.retry'), onPress: ask };
  const openSettings = {
    label: t('friends.scan.openSettings'),
    onPress: () => void camera.openSettings?.(),
  };
  const { status } = state;

  return (
    <>
      {(status === 'ready' || status === 'starting') && (
        <>
          <View style={styles.picture}>
            {state.status === 'ready' && (
              <state.Viewfinder
                testID="viewfinder"
                facing="back"
                barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                onBarcodeScanned={({ data }) => setScanned(data)}
                onMountError={fail}
                style={styles.viewfinder}
              />
            )}
            <View style={styles.aim} />
          </View>
          {scanned && !username ? (
            <Banner
              tone="danger"
              icon={TriangleAlert}
              title={t('friends.scan.foreignTitle')}
              message={t('friends.scan.foreignText')}
            />
          ) : (
            <Text color="softInk" align="center">
              {t('friends.scan.hint')}
            </Text>
          )}
        </>
      )}
      {status === 'undetermined' && (
        <EmptyState
          icon={Camera}
          title={t('friends.scan.askTitle')}
          text={t('friends.scan.askText')}
          action={{ label: t('common.continue'), onPress: ask }}
        />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <EmptyState
          icon={CameraOff}
          title={t('friends.scan.refusedTitle')}
          text={t(
            camera.openSettings ? 'friends.scan.refusedText' : 'friends.scan.refusedInBrowser',
          )}
          action={status === 'blocked' && camera.openSettings ? openSettings : retry}
        />
      )}
      {status === 'broken' && (
        <EmptyState
          icon={CameraOff}
          title={t('friends.scan.brokenTitle')}
          text={t('friends.scan.brokenText')}
          action={retry}
        />
      )}
      <Button
        variant="quiet"
        label={t('friends.scan.byUsername')}
        onPress={() => router.dismissTo('/friends/add')}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  picture: {
    // Any larger, and a laptop's window ends above the words beneath it.
    maxWidth: 400,
    width: '100%',
    alignSelf: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.skeleton,
  },
  viewfinder: { position: 'absolute', inset: 0 },
  aim: {
    position: 'absolute',
    inset: '16%',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.onArtwork,
    boxShadow: `0 0 0 200px ${colors.scrim}`,
  },
}));
