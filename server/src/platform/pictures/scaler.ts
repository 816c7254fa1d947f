export interface PictureSize {
  width: number;
  height: number;
  /** `cover` crops to the size. `inside` keeps all of the picture, and never enlarges it. */
  fit: 'cover' | 'inside';
  /** `raw` gives four bytes for each pixel. */
  format: 'jpeg' | 'webp' | 'raw';
  quality: number;
  /** A busy picture loses quality, and then pixels, until it fits. */
  mostBytes?: number;
}

export interface Scaled {
  image: Buffer;
  width: number;
  height: number;
}

/** Gives a picture that someone sent in each size: upright, opaque and without metadata. Or refuses it. */
export type PictureScaler = (upload: Buffer, sizes: readonly PictureSize[]) => Promise<Scaled[]>;
