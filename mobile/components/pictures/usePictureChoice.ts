import type { Picture } from '@debei/core/schemas/picture';
import { nanoid } from '@reduxjs/toolkit';
import { useUploadPictureMutation } from '@/api/pictures';
import { usePickPhoto } from '@/hooks/usePickPhoto';
import { useWrite } from '@/hooks/useWrite';

export interface PictureChoice {
  pick: () => void;
  set: (picture: Picture | null) => void;
  /** The form's Save waits meanwhile. */
  isUploading: boolean;
}

/** Uploads at once, so that a form holds only a small reference, which a reload does not lose. */
export function usePictureChoice(set: PictureChoice['set']): PictureChoice {
  const write = useWrite();
  const [upload, { isLoading }] = useUploadPictureMutation();
  const pick = usePickPhoto('picture', ({ file }) => {
    const clientId = nanoid();
    void write(() => upload({ file, clientId }), { onSuccess: set });
  });
  return { pick, set, isUploading: isLoading };
}
