import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { SignInForm } from './useSignInForm';

interface Props extends Pick<TextFieldProps, 'enterKeyHint' | 'onSubmitEditing'> {
  form: SignInForm;
}

/** The address, and above it the name of someone who is about to answer. */
export function NameAndEmail({ form: { control, asksName, setFocus }, ...submitting }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {asksName && (
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          icon={User}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        {...submitting}
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        // Lets iOS's keychain pair the address with the password.
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
