import type { Picture } from '@debei/core/schemas/picture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/tokens';
import { PictureImage } from './PictureImage';
import { PictureViewer } from './PictureViewer';

const BOX = { width: 240, height: 180 };

/** A picture uncropped, for someone who has to judge it. */
export function PictureThumb({ picture }: { picture: Picture }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const scale = Math.min(BOX.width / picture.width, BOX.height / picture.height);
  return (
    <>
      <Touchable
        aria-label={t('pictures.showAll')}
        onPress={() => setOpen(true)}
        style={[styles.frame, { width: picture.width * scale, height: picture.height * scale }]}
      >
        <PictureImage picture={picture} size="screen" />
      </Touchable>
      {isOpen && <PictureViewer picture={picture} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.chip } });
