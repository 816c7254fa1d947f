/** How a feature tells those above it of a change, without knowing them. */
import type { Write } from './write';

export interface Reaction {
  hook: object;
  run(tx: Write, facts: unknown): unknown;
}

export class Hook<Facts> {
  /** For a feature's `reactions`. */
  on(run: (tx: Write, facts: Facts) => unknown): Reaction {
    return { hook: this, run };
  }
}
