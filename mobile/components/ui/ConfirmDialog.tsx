import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { Button } from './Button';
import { Overlay } from './Overlay';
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
    <Overlay label={title} onClose={cancel}>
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
    </Overlay>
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
