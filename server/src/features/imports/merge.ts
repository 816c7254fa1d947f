/** A three-way merge of the file, what the last import wrote, and what is stored now. */
import type { ImportField, ImportReason } from '@debei/core/import-reasons';
import { reason } from './rows';

/** The keys that change together, under the name by which reports speak of them. */
export type FieldGroups<Values> = [field: ImportField, keys: (keyof Values)[]][];

export interface Merged<Values> {
  values: Values;
  reasons: ImportReason[];
}

export const agree = <Values>(a: Values, b: Values, keys: (keyof Values)[]): boolean =>
  keys.every((key) => JSON.stringify(a[key]) === JSON.stringify(b[key]));

export const hasChanges = ({ reasons }: Merged<unknown>): boolean =>
  reasons.some(({ code }) => code === 'changed');

/** A field that differs from its last imported value was edited by a curator, and stays. */
export function merge<Values extends object, Stored extends Values>(
  groups: FieldGroups<Values>,
  stored: Stored,
  imported: Values,
  incoming: Values,
): Merged<Stored> {
  const values = { ...stored };
  const reasons: ImportReason[] = [];
  for (const [field, keys] of groups) {
    if (agree(stored, incoming, keys)) continue;
    const isEdited = !agree(stored, imported, keys);
    reasons.push(reason(isEdited ? 'keptEdit' : 'changed', undefined, field));
    if (!isEdited) for (const key of keys) Object.assign(values, { [key]: incoming[key] });
  }
  return { values, reasons };
}
