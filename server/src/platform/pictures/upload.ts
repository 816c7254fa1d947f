import { LIMITS } from '@debei/core/limits';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { invalidInput, Refusal } from '../refusal';

/** Lets the routes of this scope take one picture, as a form's file. */
export async function acceptPictures(api: Api): Promise<void> {
  await api.register(multipart, { limits: { fileSize: LIMITS.avatarBytes, files: 1, fields: 0 } });
}

export async function readPicture(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = request.isMultipart() && (await request.file({ throwFileSizeLimit: false }));
    if (!part) throw invalidInput({ file: 'required' });
    const picture = await part.toBuffer();
    // The plugin's own error is missed when the limit falls between two chunks.
    if (part.file.truncated) throw new Refusal('image_too_large');
    return picture;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_image');
  }
}
