import { LIMITS } from '@debei/core/limits';
import type { Picture } from '@debei/core/schemas/picture';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { themedStyles } from '@/theme/themedStyles';
import { PictureImage } from './PictureImage';
import type { PictureChoice } from './usePictureChoice';

interface Props {
  picture: Picture;
  choice: PictureChoice;
  creditError?: string;
  onClose: () => void;
}

/** A form's picture as its frame will crop it. Changes go straight to the form. */
export function PictureSheet({ picture, choice, creditError, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      title={t('pictures.name')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.frame}>
        <PictureImage picture={picture} size="screen" />
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t('pictures.change')}
          busy={choice.isUploading}
          onPress={choice.pick}
        />
        <Button
          compact
          variant="quietDanger"
          label={t('pictures.remove')}
          disabled={choice.isUploading}
          onPress={() => choice.set(null)}
        />
      </View>
      <TextField
        label={t('pictures.credit')}
        placeholder={t('pictures.creditExample')}
        limit={LIMITS.pictureCredit}
        optional
        value={picture.credit ?? ''}
        onChangeText={(credit) => choice.set({ ...picture, credit: credit || null })}
        enterKeyHint="done"
        onSubmitEditing={onClose}
        error={creditError}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  frame: {
    aspectRatio: 2,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.skeleton,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
