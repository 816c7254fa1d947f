/** Made-up pictures, drawn in code. */
import { Canvas } from './canvas';

/** Scatters things between 0 and 1, the same way each time. */
const scatter = (index: number, strand = 1): number => ((index + strand) ** 2 * Math.SQRT2) % 1;

function crowd(canvas: Canvas, level: number, color: string): void {
  for (let index = 0; index * 64 < canvas.width + 64; index++) {
    const [x, y] = [index * 64 + scatter(index, level) * 30 - 20, level + scatter(index) * 44];
    canvas.disc(x, y, 23, { color });
    canvas.disc(x, y + 76, 56, { color });
    canvas.disc(x, y + 140, 66, { color });
  }
}

function stage(night: string, glow: string, beams: [string, string]): Canvas {
  const canvas = new Canvas(960, 600).sky(night, glow);
  for (let lamp = 0; lamp < 5; lamp++) {
    const [from, color] = [120 + lamp * 180, beams[lamp % 2]!];
    const beam = (x: number, y: number): number =>
      (y - 50) * 0.17 - Math.abs(x - from - (y - 90) * (2 - lamp) * 0.24);
    canvas.fill(beam, { color, opacity: 0.42, blur: 26 }, { top: 90 });
    canvas.disc(from, 90, 34, { color, opacity: 0.8, blur: 70 });
    canvas.disc(from, 90, 15, { color: '#FFFBEA', blur: 5 });
  }
  crowd(canvas, 400, night);
  crowd(canvas, 470, '#0D0714');
  return canvas;
}

function lanterns(): Canvas {
  const canvas = new Canvas(960, 600).sky('#141B4D', '#D9683A');
  for (const [strand, level] of [70, 170, 270].entries()) {
    const wire = (x: number): number => level + 80 * Math.sin((x + strand * 130) / 390);
    canvas.fill((x, y) => 1.2 - Math.abs(y - wire(x)), { color: '#1A1230' });
    for (let index = 0; index < 10; index++) {
      const x = index * 108 + strand * 41 - 20;
      const color = ['#FFC24B', '#FF7A59', '#FFE9B0'][(index + strand) % 3]!;
      canvas.disc(x, wire(x) + 24, 40, { color, opacity: 0.45, blur: 70 });
      canvas.disc(x, wire(x) + 24, 25 - strand * 2, { color });
      canvas.disc(x, wire(x) + 27, 9, { color: '#FFFFFF', opacity: 0.8, blur: 22 });
    }
  }
  crowd(canvas, 470, '#150F24');
  return canvas;
}

function pitch(): Canvas {
  const canvas = new Canvas(960, 600).sky('#3F9A4B', '#23703A');
  const chalk = { color: '#F4FBEF', opacity: 0.9 };
  canvas.fill((x) => Math.sin((x * Math.PI) / 80) * 30, { color: '#0C3D1E', opacity: 0.16 });
  canvas.fill((x) => 3 - Math.abs(x - 480), chalk);
  canvas.fill((x, y) => 3 - Math.abs(Math.hypot(x - 480, y - 300) - 140), chalk);
  for (let player = 0; player < 16; player++) {
    const [x, y] = [60 + player * 56, 70 + scatter(player, 2) * 460];
    canvas.disc(x + 9, y + 10, 19, { color: '#06230F', opacity: 0.4, blur: 16 });
    canvas.disc(x, y, 19, { color: player % 2 ? '#F6C431' : '#E8EEF9' });
    canvas.disc(x, y - 2, 10, { color: '#4A2C18' });
  }
  return canvas;
}

/** Upright, as theatres' posters are. */
function poster(): Canvas {
  const canvas = new Canvas(700, 990).sky('#1B0F1F', '#3A1A1E');
  const drape = (x: number, y: number): number => Math.abs(x - 350) - 250 * Math.sin(y / 480);
  canvas.disc(350, 500, 190, { color: '#FFD98A', blur: 30 });
  const jug = (x: number, y: number): number =>
    Math.min(
      62 - 26 * Math.sin((y - 385) / 36) - Math.abs(x - 340),
      y - 385,
      625 - y,
      Math.abs(x - 335 - 9 * Math.asin(Math.sin(y / 13))) - 3,
    );
  canvas.fill(jug, { color: '#2A1215' });
  canvas.fill((x, y) => Math.min(x - 372, 8 - Math.abs(Math.hypot(x - 400, y - 472) - 52)), {
    color: '#2A1215',
  });
  canvas.fill(drape, { color: '#B3222F' });
  canvas.fill((x, y) => Math.min(drape(x, y) - 14, 14 * Math.sin(drape(x, y) / 8)), {
    color: '#4D0A14',
    opacity: 0.6,
    blur: 28,
  });
  crowd(canvas, 850, '#0D0714');
  return canvas;
}

function table(): Canvas {
  const canvas = new Canvas(960, 600).sky('#F8ECD9', '#F1DCBD');
  const check = { color: '#C2452D', opacity: 0.36 };
  canvas.fill((x, y) => Math.sin((x + y * 0.2) / 17) * 20, check);
  canvas.fill((x, y) => Math.sin((y - x * 0.2) / 17) * 20, check);
  for (const [x, y, radius] of [
    [480, 300, 190],
    [110, 130, 130],
    [850, 470, 140],
    [140, 510, 90],
    [820, 110, 90],
  ] as const) {
    canvas.disc(x + 10, y + 14, radius, { color: '#3B1608', opacity: 0.35, blur: 36 });
    canvas.disc(x, y, radius, { color: '#FFFFFF' });
    canvas.disc(x, y, radius * 0.8, { color: '#C9822F' });
    canvas.disc(x, y, radius * 0.7, { color: '#F4CB6B', blur: 14 });
    for (let bite = 1; bite < 26; bite++) {
      const reach = radius * 0.125 * Math.sqrt(bite);
      const color = ['#C5321F', '#3F7D2E', '#FFF6E0'][bite % 3]!;
      canvas.disc(
        x + reach * Math.cos(bite * 2.4),
        y + reach * Math.sin(bite * 2.4),
        radius * (0.04 + scatter(bite) * 0.05),
        { color },
      );
    }
  }
  return canvas;
}

function hills(): Canvas {
  const canvas = new Canvas(960, 600).sky('#F2A66B', '#FDEBC8');
  canvas.disc(560, 210, 130, { color: '#FFF3D1', opacity: 0.7, blur: 240 });
  canvas.disc(560, 210, 62, { color: '#FFFBEF' });
  for (const [ridge, color] of ['#C9A08B', '#8C8A78', '#4F6F5C', '#24483F'].entries()) {
    const crest = (x: number): number =>
      265 + ridge * 72 + 34 * Math.sin(x / 150 + ridge * 2.1) + 9 * Math.sin(x / 47 + ridge);
    canvas.fill((x, y) => y - crest(x), { color }, { top: 210 + ridge * 72 });
  }
  return canvas;
}

export const SCENES = {
  concert: () => stage('#2A1038', '#B8433C', ['#FFC56B', '#FF7E9D']),
  club: () => stage('#0B1033', '#3B2BA8', ['#52E5E7', '#C86BFF']),
  lanterns,
  pitch,
  poster,
  table,
  hills,
};
