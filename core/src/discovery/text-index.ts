/**
 * Rules out, 32 at a time, texts that cannot hold some words. Every run of one to three characters
 * falls into one of 1024 classes, and each class has a bit per text. What passes may still not
 * match, so `matchesSearch` has the last word.
 */
const CLASS_BITS = 10;
const LONGEST_RUN = 3;
const GOLDEN_RATIO = 0x9e3779b1;

function forEachClass(text: string, visit: (runClass: number, length: number) => void): void {
  for (let start = 0; start < text.length; start++) {
    const end = Math.min(start + LONGEST_RUN, text.length);
    for (let index = start, hash = 0; index < end; index++) {
      hash = Math.imul(hash ^ text.charCodeAt(index), GOLDEN_RATIO);
      visit(hash >>> (32 - CLASS_BITS), index - start + 1);
    }
  }
}

/** The classes that a text must have to hold all of `words`. Long runs rule out most, so they lead. */
export function classesOf(words: readonly string[]): number[] {
  const classes: number[] = [];
  for (const word of words) {
    forEachClass(word, (runClass, length) =>
      length === LONGEST_RUN ? classes.unshift(runClass) : classes.push(runClass),
    );
  }
  return [...new Set(classes)];
}

export class TextIndex {
  private readonly blocks: number;
  private readonly bits: Int32Array;

  constructor(texts: readonly string[]) {
    const blocks = (this.blocks = Math.ceil(texts.length / 32));
    const bits = (this.bits = new Int32Array(blocks << CLASS_BITS));
    texts.forEach((text, index) =>
      forEachClass(text, (runClass) => {
        const cell = runClass * blocks + (index >> 5);
        bits[cell] = (bits[cell] ?? 0) | (1 << (index & 31));
      }),
    );
  }

  /** The index of the first text from `start` on that has all `classes`, else one past the end. */
  next(classes: readonly number[], start: number): number {
    const { bits, blocks } = this;
    const rowOf = (index: number): number => (classes[index % classes.length] ?? 0) * blocks;
    // Four classes at a stroke settle most blocks, without a branch for the processor to misguess.
    const [a, b, c, d] = [rowOf(0), rowOf(1), rowOf(2), rowOf(3)];
    let passing = -1 << (start & 31);
    for (let block = start >> 5; block < blocks; block++, passing = -1) {
      passing &= (bits[a + block] ?? 0) & (bits[b + block] ?? 0);
      passing &= (bits[c + block] ?? 0) & (bits[d + block] ?? 0);
      for (let index = 4; passing !== 0 && index < classes.length; index++) {
        passing &= bits[rowOf(index) + block] ?? 0;
      }
      const lowestBit = passing & -passing;
      if (lowestBit !== 0) return block * 32 + 31 - Math.clz32(lowestBit);
    }
    return blocks * 32;
  }
}
