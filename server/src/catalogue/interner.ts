const MOST_STRINGS = 200_000;

/** Gives one copy for equal strings, which saves memory and makes them quick to compare. */
export function createInterner(): <Text extends string>(text: Text) => Text {
  const known = new Map<string, string>();
  return <Text extends string>(text: Text): Text => {
    const copy = known.get(text);
    if (copy !== undefined) return copy as Text;
    if (known.size >= MOST_STRINGS) known.clear();
    known.set(text, text);
    return text;
  };
}
