import type { ErrorCode } from '@debei/core/errors';
import { scalePicture } from '../platform/pictures/scale';
import type { PictureScaler, Scaled } from '../platform/pictures/scaler';
import type { Refusal } from '../platform/refusal';

export type ScalerReply = Scaled[] | { refused: ErrorCode };

/** @public The side process loads this file by its path. */
export default (args: Parameters<PictureScaler>): Promise<ScalerReply> =>
  scalePicture(...args).catch(({ code }: Refusal) => ({ refused: code }));
