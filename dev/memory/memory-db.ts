import type { Database } from '@debei/server/platform/db/database';
import { AsyncLocalStorage } from 'node:async_hooks';

type TableName = keyof Database;
/** Columns that must equal a value, or one of a list; or any test. */
type Where<Row> =
  { [Column in keyof Row]?: Row[Column] | readonly Row[Column][] } | ((row: Row) => boolean);

const undoLog = new AsyncLocalStorage<(() => void)[]>();

function matcher<Row>(where: Where<Row>): (row: Row) => boolean {
  if (typeof where === 'function') return where;
  const tests = Object.entries(where)
    .filter(([, wanted]) => wanted !== undefined)
    .map(([column, wanted]) => ({
      column: column as keyof Row,
      wanted: new Set<unknown>([wanted].flat()),
    }));
  return (row) => tests.every(({ column, wanted }) => wanted.has(row[column]));
}

/** Rows in a Map, in the order of their insertion. Callers get copies, as from a database. */
export class MemoryTable<Row extends object> {
  private readonly rows = new Map<number, Row>();
  private readonly listeners: ((before: Row | undefined, after: Row | undefined) => void)[] = [];
  private lastKey = 0;

  find(where: Where<Row> = {}): Row[] {
    return [...this.rows.values()].filter(matcher(where)).map((row) => ({ ...row }));
  }

  insert(rows: readonly Row[]): void {
    for (const row of rows) this.write(++this.lastKey, { ...row });
  }

  /** Inserts the row unless one has the same values in `unique`, and says whether it did. */
  insertUnique(row: Row, unique: (keyof Row)[]): boolean {
    const taken = this.find((other) =>
      unique.every((column) => row[column] !== null && other[column] === row[column]),
    );
    if (taken.length === 0) this.insert([row]);
    return taken.length === 0;
  }

  /** Inserts the rows, in place of those with the same values in `key`. */
  put(rows: readonly Row[], ...key: (keyof Row)[]): void {
    const keyOf = (row: Row): string => JSON.stringify(key.map((column) => row[column]));
    const keys = new Set(rows.map(keyOf));
    this.remove((row) => keys.has(keyOf(row)));
    this.insert(rows);
  }

  update(where: Where<Row>, changes: Partial<Row>): Row[] {
    const defined = Object.fromEntries(
      Object.entries(changes).filter(([, value]) => value !== undefined),
    );
    return this.entries(where).map(([key, row]) => {
      this.write(key, { ...row, ...defined });
      return { ...row, ...defined };
    });
  }

  remove(where: Where<Row>): Row[] {
    return this.entries(where).map(([key, row]) => {
      this.write(key, undefined);
      return row;
    });
  }

  /** What a trigger is to PostgreSQL. */
  onChange(listener: (before: Row | undefined, after: Row | undefined) => void): void {
    this.listeners.push(listener);
  }

  /** What a foreign key's `on delete` is to PostgreSQL. */
  references<Parent extends { id: string }>(
    column: keyof Row,
    parent: MemoryTable<Parent>,
    onDelete: 'cascade' | 'set null' = 'cascade',
  ): this {
    parent.onChange((before, after) => {
      if (after) return;
      const orphans = (row: Row): boolean => row[column] === before?.id;
      if (onDelete === 'cascade') this.remove(orphans);
      else this.update(orphans, { [column]: null } as Partial<Row>);
    });
    return this;
  }

  private entries(where: Where<Row>): [number, Row][] {
    const matches = matcher(where);
    return [...this.rows].filter(([, row]) => matches(row));
  }

  private write(key: number, after: Row | undefined): void {
    const before = this.rows.get(key);
    const set = (row: Row | undefined): void =>
      void (row ? this.rows.set(key, row) : this.rows.delete(key));
    set(after);
    undoLog.getStore()?.push(() => set(before));
    for (const listener of this.listeners) listener(before, after);
  }
}

export class MemoryDb {
  private readonly tables = new Map<TableName, unknown>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  table<Name extends TableName>(name: Name): MemoryTable<Database[Name]> {
    if (!this.tables.has(name)) this.tables.set(name, new MemoryTable());
    return this.tables.get(name) as MemoryTable<Database[Name]>;
  }

  /** Transactions take turns, and one that fails is undone. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    const undo: (() => void)[] = [];
    const result = this.lastTransaction.then(() => undoLog.run(undo, work));
    this.lastTransaction = result.catch(() => undo.reverse().forEach((step) => step()));
    return result;
  }
}
