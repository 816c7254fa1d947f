import { LIMITS } from '@debei/core/limits';
import { lengthOf } from '@debei/core/text';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFieldErrorText } from '@/hooks/useErrorText';
import { useRoom } from '@/hooks/useRoom';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { Cover, type Pictured } from './Cover';
import { PictureImage } from './PictureImage';
import { PictureSheet } from './PictureSheet';
import type { PictureChoice } from './usePictureChoice';

interface Props {
  /** As the form holds it. */
  subject: Pictured;
  choice: PictureChoice;
  error?: string;
  /** The field for the title or name. */
  children: ReactNode;
}

/** The artwork beside a form's title, where a tap chooses a picture. A sheet then asks for its credit. */
export function PictureField({ subject, choice, error, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const errorText = useFieldErrorText();
  const { isWide } = useRoom();
  const { picture } = subject;
  const [isOpen, setOpen] = useState(false);
  const isTooLong = lengthOf(picture?.credit ?? '') > LIMITS.pictureCredit;
  const creditError = isTooLong ? errorText(`too_long:${LIMITS.pictureCredit}`) : undefined;
  const problem = creditError ? `${t('pictures.credit')}: ${creditError}` : error;

  function open(): void {
    setOpen(true);
    if (!picture) choice.pick();
  }

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t(picture ? 'pictures.edit' : 'pictures.add')}
          aria-busy={choice.isUploading}
          disabled={choice.isUploading}
          onPress={open}
          style={isWide ? styles.large : styles.small}
        >
          <Cover
            subject={{ ...subject, picture: null }}
            iconSize={isWide ? 34 : 26}
            style={styles.cover}
          >
            {picture && <PictureImage picture={picture} size="row" />}
          </Cover>
          <View style={styles.badge}>
            {choice.isUploading ? (
              <ActivityIndicator aria-hidden size="small" color={colors.ink} />
            ) : (
              <Icon icon={picture ? Pencil : Camera} size={15} />
            )}
          </View>
        </Touchable>
        <View style={styles.field}>{children}</View>
      </View>
      {problem ? (
        <Text role="alert" variant="small" color="danger">
          {problem}
        </Text>
      ) : null}
      {picture && isOpen && (
        <PictureSheet
          picture={picture}
          choice={choice}
          creditError={creditError}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', gap: space.lg },
  large: { width: 78, height: 78, marginTop: space.xs },
  small: { width: 54, height: 54, marginTop: space.xl },
  cover: { flex: 1, borderRadius: radius.row },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  field: { flex: 1 },
}));
