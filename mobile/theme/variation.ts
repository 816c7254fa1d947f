/** A number from 0 up to 1 that is always the same for a seed, and far apart for similar seeds. */
export function fractionOf(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Turns a `#RRGGBB` colour around the grey axis. Exact enough for the few degrees we need. */
export function shiftHue(hex: string, degrees: number): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  const turn = (degrees * Math.PI) / 180 / Math.sqrt(3);
  const channels = [
    red + turn * (blue - green),
    green + turn * (red - blue),
    blue + turn * (green - red),
  ];
  return `rgb(${channels.map((value) => Math.round(Math.min(255, Math.max(0, value)))).join(', ')})`;
}
