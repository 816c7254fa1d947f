import type { Names } from '@debei/core/schemas/user';
import { useForm, type Control } from 'react-hook-form';
import { useUpdateMeMutation } from '@/api/me';
import { resolverFor } from '@/forms/resolverFor';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';

export interface NamesForm {
  control: Control<Names, unknown, Names>;
  isDirty: boolean;
  isSaving: boolean;
  save: (then: () => void) => void;
}

export function useNamesForm(): NamesForm {
  const { displayName, username } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const write = useWrite();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: resolverFor(({ names }) => names),
    defaultValues: { displayName, username },
  });

  const save = (onSuccess: () => void): void =>
    void handleSubmit((names) =>
      write(() => updateMe(names), {
        onSuccess,
        onError({ fields }) {
          if (!fields?.username) return false;
          setError('username', { message: fields.username }, { shouldFocus: true });
          return true;
        },
      }),
    )();

  return { control, save, isDirty: formState.isDirty, isSaving: formState.isSubmitting };
}
