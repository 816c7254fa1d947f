const MOST_STRINGS = 200_000;

export type Intern = <Text extends string>(text: Text) => Text;

/** Gives one copy for equal strings, which saves memory and makes them quick to compare. */
export function createInterner(constants: readonly string[] = []): Intern {
  const known = new Map(constants.map((text) => [text, text]));
  return <Text extends string>(text: Text): Text => {
    const copy = known.get(text);
    if (copy !== undefined) return copy as Text;
    if (known.size >= MOST_STRINGS) known.clear();
    known.set(text, text);
    return text;
  };
}
