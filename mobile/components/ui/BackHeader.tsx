import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Stands where the title would, such as a progress bar. */
  children?: ReactNode;
  actions?: ReactNode;
  /** A cross instead of the arrow, for a form. */
  close?: boolean;
  /** Where Back leads when the screen was opened by a link. */
  fallback?: Href;
}

export function BackHeader({ title, children, actions, close, fallback }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallback);
  return (
    <View style={styles.header}>
      <IconButton
        icon={close ? X : ArrowLeft}
        label={t(close ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <View style={styles.middle}>
        {title ? (
          <Text variant="heading" level={1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, paddingHorizontal: space.xs },
});
