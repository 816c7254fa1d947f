import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, type Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { themedStyles } from '@/theme/themedStyles';
import { size } from '@/theme/tokens';

export interface StepProps {
  /** Counted from 1. */
  number: number;
  total: number;
  /** Setup is being closed. */
  finishing: boolean;
  onNext: () => void;
  onBack?: () => void;
  /** Skips all that is left, for someone on their way somewhere. */
  onShortcut?: () => void;
  /** That is to an event. */
  isGuest: boolean;
  /** Or to the group of this name, which signing in has joined. */
  joinedGroup?: string;
}

interface Props {
  step: StepProps;
  title: string;
  text: string;
  /** Saves the step's input before going on. */
  draft?: { save: (then: () => void) => void; isSaving: boolean };
  /** In place of "Next". */
  main?: Action;
  children: ReactNode;
}

export function StepFrame({ step, title, text, draft, main, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, total, finishing, onNext, onBack, onShortcut, isGuest, joinedGroup } = step;
  const saveAnd = (goOn: () => void) => () => (draft ? draft.save(goOn) : goOn());
  useHardwareBack(onBack);

  const header = (
    <View style={styles.header}>
      {onBack ? (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
      ) : (
        <Logo size={size.target} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('setup.progress', { number, total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={number}
        style={styles.progress}
      >
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.segment, index < number && styles.reached]} />
        ))}
      </View>
      <Button
        label={t('common.skip')}
        variant="quiet"
        compact
        disabled={finishing}
        onPress={onNext}
      />
    </View>
  );
  const footer = (
    <>
      <Button
        label={t('common.next')}
        onPress={saveAnd(onNext)}
        {...main}
        busy={draft?.isSaving || finishing}
      />
      {onShortcut && (
        <Button
          label={t(isGuest ? 'setup.toEvent' : joinedGroup ? 'setup.toGroup' : 'setup.later')}
          onPress={saveAnd(onShortcut)}
          variant="secondary"
          disabled={finishing}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {joinedGroup && number === 1 ? (
        <Banner tone="positive" message={t('setup.joined', { name: joinedGroup })} />
      ) : null}
      <View style={styles.words}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Text color="softInk">{text}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    paddingTop: space.xl,
  },
  progress: { flex: 1, flexDirection: 'row', gap: space.xs, paddingLeft: space.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  words: { gap: 6, paddingTop: space.xs },
}));
