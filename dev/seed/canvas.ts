import sharp from 'sharp';

interface Paint {
  /** `#RRGGBB` */
  color: string;
  opacity?: number;
  /** The width of the edge, in pixels. */
  blur?: number;
}

/** Paints simple shapes. The server's decoders refuse SVG, in this process too. */
export class Canvas {
  private readonly pixels: Uint8ClampedArray;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.pixels = new Uint8ClampedArray(width * height * 3);
  }

  /** Fills where `depth`, the distance inwards from the shape's edge, is positive. */
  fill(
    depth: (x: number, y: number) => number,
    { color, opacity = 1, blur = 1.5 }: Paint,
    { left = 0, top = 0, right = this.width, bottom = this.height } = {},
  ): void {
    const channels = Buffer.from(color.slice(1), 'hex');
    for (let y = Math.max(0, Math.floor(top)); y < Math.min(bottom, this.height); y++) {
      for (let x = Math.max(0, Math.floor(left)); x < Math.min(right, this.width); x++) {
        const inside = Math.min(1, depth(x, y) / blur + 0.5);
        const share = opacity * inside * inside * (3 - 2 * inside);
        for (let channel = 0; inside > 0 && channel < 3; channel++) {
          const at = (y * this.width + x) * 3 + channel;
          this.pixels[at] = this.pixels[at]! * (1 - share) + channels[channel]! * share;
        }
      }
    }
  }

  sky(top: string, bottom: string): this {
    this.fill(() => 1, { color: top });
    this.fill((_x, y) => y - this.height / 2, { color: bottom, blur: this.height * 1.2 });
    return this;
  }

  disc(x: number, y: number, radius: number, paint: Paint): void {
    const reach = radius + (paint.blur ?? 2) / 2;
    const bounds = { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach };
    this.fill(
      (column, row) => radius - Math.sqrt((column - x) ** 2 + (row - y) ** 2),
      paint,
      bounds,
    );
  }

  toJpeg(): Promise<Buffer> {
    const raw = { width: this.width, height: this.height, channels: 3 } as const;
    return sharp(this.pixels, { raw }).jpeg({ quality: 95 }).toBuffer();
  }
}
