/** A three-way merge of the file, what the last import wrote, and what is stored now. */
import type { ImportField, ImportReason } from '@debei/core/import-reasons';
import { reason } from './rows';

/** The keys that change together, under the name by which reports speak of them. */
export type FieldGroups<Values> = [field: ImportField, keys: (keyof Values)[]][];

export interface Merged<Values> {
  values: Values;
  reasons: ImportReason[];
}

/** People would stand at the wrong door if the file were right and nobody looked. */
const DECISIVE: ImportField[] = ['time', 'dates', 'place'];

export const agree = <Values>(a: Values, b: Values, keys: (keyof Values)[]): boolean =>
  keys.every((key) => a[key] === b[key]);

export const hasChanges = ({ reasons }: Merged<unknown>): boolean =>
  reasons.some(({ code }) => code === 'changed');

/** A field that differs from its last imported value was edited by a curator, and stays. */
export function verdictOn<Version>(
  field: ImportField,
  [stored, imported, incoming]: [Version, Version, Version],
  isSame: (a: Version, b: Version) => boolean,
): ImportReason | null {
  if (isSame(stored, incoming)) return null;
  if (isSame(stored, imported)) return reason('changed', undefined, field);
  const isConflict = DECISIVE.includes(field) && !isSame(imported, incoming);
  return reason(isConflict ? 'conflict' : 'keptEdit', undefined, field);
}

export function merge<Values extends object, Stored extends Values>(
  groups: FieldGroups<Values>,
  stored: Stored,
  imported: Values,
  incoming: Values,
): Merged<Stored> {
  const values = { ...stored };
  const reasons: ImportReason[] = [];
  for (const [field, keys] of groups) {
    const verdict = verdictOn<Values>(field, [stored, imported, incoming], (a, b) =>
      agree(a, b, keys),
    );
    if (verdict) reasons.push(verdict);
    if (verdict?.code === 'changed')
      for (const key of keys) Object.assign(values, { [key]: incoming[key] });
  }
  return { values, reasons };
}
