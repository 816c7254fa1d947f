import AtSign from 'lucide-react-native/icons/at-sign';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestFriendshipMutation } from '@/api/friends';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { resolverFor } from '@/forms/resolverFor';
import { useErrorText, useFieldErrorText } from '@/hooks/useErrorText';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

const ABOUT_THE_NAME = ['unknown_username', 'thats_you', 'person_blocked'];

export function UsernameForm() {
  const { t } = useTranslation();
  const me = useMe();
  const write = useWrite();
  const errorText = useErrorText();
  const fieldError = useFieldErrorText();
  const [ask, asking] = useRequestFriendshipMutation();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: resolverFor((schemas) => schemas.byUsername),
    defaultValues: { username: '' },
  });

  const submit = handleSubmit(({ username }) =>
    write(() => ask(username), {
      onSuccess({ status }) {
        reset();
        showToast({
          message: t(status === 'accepted' ? 'friends.add.nowFriends' : 'friends.add.sent'),
          tone: 'positive',
        });
      },
      onError(error) {
        if (!ABOUT_THE_NAME.includes(error.code)) return false;
        setError('username', { type: 'refused', message: errorText(error) });
        return true;
      },
    }),
  );

  return (
    <>
      <Controller
        control={control}
        name="username"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            icon={AtSign}
            label={t('friends.add.username')}
            placeholder={t('friends.add.placeholder')}
            hint={t('friends.add.yours', { username: me.username })}
            error={error?.type === 'refused' ? error.message : fieldError(error?.message)}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
          />
        )}
      />
      <Button label={t('friends.add.send')} busy={asking.isLoading} onPress={() => void submit()} />
    </>
  );
}
