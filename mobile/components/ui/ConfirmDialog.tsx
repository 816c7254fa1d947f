import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { themedStyles } from '@/theme/themedStyles';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** Names what will happen, such as "Delete group". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Props extends Question {
  onAnswer: (confirmed: boolean) => void;
}

/** iOS presents no modal beside an open sheet, but a window overlay covers both. */
function TopLayer(props: OverlayProps) {
  if (Platform.OS !== 'ios') return <Overlay {...props} />;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {props.children}
    </FullWindowOverlay>
  );
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = (): void => onAnswer(false);
  return (
    <TopLayer label={title} onClose={cancel}>
      <View style={styles.stage} onAccessibilityEscape={cancel}>
        <Scrim onPress={cancel} />
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <View style={styles.words}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {message ? <Text color="softInk">{message}</Text> : null}
          </View>
          <View style={styles.answers}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={cancel}
            />
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </View>
        </ScrollView>
      </View>
    </TopLayer>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '86%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.xl, padding: space.xl },
  words: { gap: space.sm },
  // Cancel comes first and so gets the focus: a stray Enter destroys nothing.
  answers: { flexDirection: 'column-reverse', gap: space.sm },
}));
