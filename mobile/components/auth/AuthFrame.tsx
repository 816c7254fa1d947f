import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme/tokens';
import { LanguageChip } from './LanguageChip';
import { useLegalPages } from './useLegalPages';
import { WarmBackdrop } from './WarmBackdrop';

interface Props {
  /** To the step before. */
  onBack?: () => void;
  /** To the screen before, where the system's Back leads by itself. */
  onLeave?: () => void;
  children: ReactNode;
}

export function AuthFrame({ onBack, onLeave = onBack, children }: Props) {
  const { t } = useTranslation();
  const legalPages = useLegalPages();
  const { isWide } = useRoom();
  useHardwareBack(onBack);
  return (
    <Screen
      backdrop={<WarmBackdrop clearBelow={Boolean(onBack)} />}
      contentStyle={[styles.content, isWide && styles.wide]}
    >
      <View style={styles.top}>
        <View>
          {onLeave && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onLeave} />}
        </View>
        <LanguageChip />
      </View>
      <View style={styles.middle}>{children}</View>
      <View style={styles.legal}>
        {legalPages.map(({ label, onPress }, index) => (
          <Fragment key={label}>
            {index > 0 && (
              <Text aria-hidden variant="small" color="softInk">
                ·
              </Text>
            )}
            <Touchable role="link" onPress={onPress} style={styles.link}>
              <Text variant={isWide ? 'small' : 'caption'} color="softInk">
                {label}
              </Text>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 20 },
  wide: { paddingHorizontal: 28 },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  legal: {
    minHeight: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    marginHorizontal: -space.gutter,
  },
  link: { alignItems: 'center', justifyContent: 'center' },
});
