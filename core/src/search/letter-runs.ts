const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Letters that share their last five bits count as one, and so do the places beside a word. */
const runOf = (a: number, b: number, c: number): number =>
  ((a & 31) << 10) | ((b & 31) << 5) | (c & 31);

/** The runs of three letters that some word has. They rule out most spellings without a look-up. */
export class LetterRuns {
  private readonly seen = new Uint8Array(32 ** 3);

  add(word: string): void {
    for (let at = -1; at <= word.length; at++)
      this.seen[runOf(word.charCodeAt(at - 1), word.charCodeAt(at), word.charCodeAt(at + 1))] = 1;
  }

  /** At least the letters that make a known word when they stand between `head` and `tail`. */
  between(head: string, tail: string): string[] {
    const { seen } = this;
    const [a, b] = [head.charCodeAt(head.length - 2), head.charCodeAt(head.length - 1)];
    const [d, e] = [tail.charCodeAt(0), tail.charCodeAt(1)];
    return ALPHABET.filter((letter) => {
      const c = letter.charCodeAt(0);
      return seen[runOf(a, b, c)] && seen[runOf(b, c, d)] && seen[runOf(c, d, e)];
    });
  }
}
