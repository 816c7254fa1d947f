import Mail from 'lucide-react-native/icons/mail';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';

interface Props<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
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
  );
}
