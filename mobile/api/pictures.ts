import type { Picture } from '@debei/core/schemas/picture';
import { api } from './base';

/** Uplinks are slow. */
const UPLOAD_TIMEOUT_MS = 90_000;

const picturesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Only its uploader sees the picture until an event or place is saved with it. */
    uploadPicture: build.mutation<Picture, { file: Blob; clientId: string }>({
      query({ file, clientId }) {
        const body = new FormData();
        body.append('file', file);
        return {
          url: '/pictures',
          method: 'POST',
          params: { clientId },
          body,
          timeout: UPLOAD_TIMEOUT_MS,
        };
      },
    }),
  }),
});

export const { useUploadPictureMutation } = picturesApi;
