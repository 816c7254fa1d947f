import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetMotion } from './SheetMotion';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  visible?: boolean;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Pinned under the title, such as a search field. */
  toolbar?: ReactNode;
  /** Keeps the full height, so that the sheet holds still while a search narrows its content. */
  tall?: boolean;
  /** False for a list that scrolls itself and brings its own gutters. Such a sheet is tall. */
  scroll?: boolean;
}

export function Sheet({
  title,
  onClose,
  children,
  visible = true,
  footer,
  toolbar,
  scroll = true,
  tall = !scroll,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const header = (
    <View style={styles.header}>
      <Text variant="heading" level={2} numberOfLines={3} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.stage, { paddingTop: insets.top + space.xl }]}
      >
        <SheetMotion
          header={header}
          onDismiss={onClose}
          style={[styles.panel, tall && styles.fill, { paddingBottom: insets.bottom }]}
        >
          {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SheetMotion>
      </KeyboardAvoidingView>
      <Toasts position="top" />
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  fill: { flex: 1, minWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    paddingBottom: space.sm,
  },
  toolbar: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
}));
