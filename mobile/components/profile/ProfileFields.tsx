import { LIMITS } from '@debei/core/limits';
import AtSign from 'lucide-react-native/icons/at-sign';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/FormTextField';
import { AvatarPicker } from './AvatarPicker';
import type { AvatarDraft } from './useAvatar';
import type { NamesForm } from './useNamesForm';

interface Props {
  control: NamesForm['control'];
  avatar: AvatarDraft;
  onSubmit: () => void;
  /** For the generated names, which people type over rather than edit. */
  replaceOnFocus?: boolean;
}

export function ProfileFields({ control, avatar, onSubmit, replaceOnFocus }: Props) {
  const { t } = useTranslation();
  const displayName = useWatch({ control, name: 'displayName' });
  const shared = {
    control,
    selectTextOnFocus: replaceOnFocus,
    enterKeyHint: 'done',
    onSubmitEditing: onSubmit,
    autoCorrect: false,
  } as const;
  return (
    <>
      <AvatarPicker avatar={avatar} displayName={displayName} />
      <FormTextField
        {...shared}
        name="displayName"
        label={t('profile.name')}
        icon={User}
        limit={LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        {...shared}
        name="username"
        label={t('profile.username')}
        hint={t('profile.usernameHint')}
        icon={AtSign}
        autoComplete="off"
        autoCapitalize="none"
      />
    </>
  );
}
