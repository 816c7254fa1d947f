import { LIMITS } from '@debei/core/limits';
import type { ChatSummary } from '@debei/core/schemas/chat';
import { lengthOf, tidy } from '@debei/core/text';
import { nanoid } from '@reduxjs/toolkit';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { FieldBox } from '@/components/ui/FieldBox';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { themedStyles } from '@/theme/themedStyles';
import { draftChanged, selectDrafts } from './drafts';
import { useComposerInput } from './useComposerInput';

const isSendable = (text: string): boolean => tidy(text) !== '' && lengthOf(text) <= LIMITS.message;

export function Composer({ eventId, channelId }: Pick<ChatSummary, 'eventId' | 'channelId'>) {
  const { t } = useTranslation();
  const { number } = useFormat();
  const styles = useStyles();
  const { outbox } = useServices();
  const { dispatch, getState } = useAppStore();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  const draftIn = (state: RootState): string => selectDrafts(state).texts[channelId] ?? '';
  const setDraft = (text: string): void => void dispatch(draftChanged({ channelId, text }));
  const draft = useAppSelector(draftIn);
  const length = lengthOf(draft);
  const isTooLong = length > LIMITS.message;

  function send(): void {
    // Read anew, so that a second tap before the next render finds nothing to send.
    const text = tidy(draftIn(getState()));
    if (!isSendable(text)) return;
    setDraft('');
    outbox.add({ eventId, channelId, clientId: nanoid(), text }).catch(() => {
      setDraft(`${text} ${draftIn(getState())}`.trimEnd());
      showToast({ message: t('chat.composer.notStored'), tone: 'danger' });
    });
  }

  const forPlatform = useComposerInput(input, draft, send);
  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="label" color="danger">
          {t('chat.composer.tooLong', { length: number(length), limit: number(LIMITS.message) })}
        </Text>
      )}
      <View style={styles.bar}>
        <FieldBox focused={focused} invalid={isTooLong} style={styles.box}>
          <Input
            {...forPlatform}
            ref={input}
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={draft}
            onChangeText={setDraft}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
        </FieldBox>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('chat.composer.send')}
          disabled={!isSendable(draft)}
          onPress={() => {
            send();
            // In a browser the tap took the focus, and the keyboard with it.
            input.current?.focus();
          }}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    flex: 1,
    minHeight: size.target,
    borderRadius: size.target / 2,
    backgroundColor: colors.ground,
  },
  input: { maxHeight: 124, paddingHorizontal: space.lg, paddingTop: 11, paddingBottom: 11 },
}));
