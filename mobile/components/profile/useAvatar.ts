import { useState } from 'react';
import { useSetAvatarMutation } from '@/api/me';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import type { PickedPhoto } from '@/services/types';
import { useAppDispatch } from '@/store/hooks';
import { userUpdated } from '@/store/session';

export interface AvatarDraft {
  uri: string | null;
  /** Null removes the photo. */
  choose: (photo: PickedPhoto | null) => void;
  isDirty: boolean;
  isSaving: boolean;
  save: (then: () => void) => void;
}

/** A form's photo, which waits for its Save. Setup has no Discard, and saves `atOnce`. */
export function useAvatar({ atOnce = false } = {}): AvatarDraft {
  const { avatarUrl } = useMe();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const [setAvatar, { isLoading }] = useSetAvatarMutation();
  const [chosen, setChosen] = useState<PickedPhoto | null>();

  const send = (photo: PickedPhoto | null, then?: () => void): void =>
    void write(() => setAvatar(photo?.file ?? null), {
      onSuccess(user) {
        dispatch(userUpdated(user));
        setChosen(undefined);
        then?.();
      },
    });

  return {
    uri: chosen === undefined ? avatarUrl : (chosen?.uri ?? null),
    choose: atOnce ? send : setChosen,
    isDirty: chosen !== undefined,
    isSaving: isLoading,
    save: (then) => (chosen === undefined ? then() : send(chosen, then)),
  };
}
