import type { Picture } from '@debei/core/schemas/picture';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { PictureImage, type PictureAccess } from './PictureImage';

interface Props extends PictureAccess {
  picture: Picture;
  onClose: () => void;
}

/** All of a picture, since frames crop it and many are upright posters. */
export function PictureViewer({ picture, onClose, ...access }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const scale = Math.min(stage.width / picture.width, stage.height / picture.height);
  return (
    <Overlay label={t('pictures.name')} onClose={onClose}>
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}
      >
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
        <ScrollView
          maximumZoomScale={3}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
          contentContainerStyle={styles.stage}
        >
          <View style={styles.unseen}>
            <Scrim onPress={onClose} />
          </View>
          <View style={{ width: picture.width * scale, height: picture.height * scale }}>
            <PictureImage picture={picture} size="screen" {...access} />
          </View>
        </ScrollView>
        <Text variant="small" color="onArtwork" align="center" selectable style={styles.credit}>
          {picture.credit}
        </Text>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: 'black' },
  close: { alignSelf: 'flex-end', marginVertical: space.sm, marginHorizontal: space.gutter },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  unseen: { position: 'absolute', inset: 0, opacity: 0.1 },
  credit: { minHeight: 60, padding: space.gutter },
});
