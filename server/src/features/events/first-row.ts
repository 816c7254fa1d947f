import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** When events merge: of a person's rows in those that go, the first, unless the kept one has a row of theirs. */
export function isFirstRowOfPerson(
  table: 'guests' | 'chatMembers',
  keptId: string,
  goneIds: readonly string[],
): RawBuilder<SqlBool> {
  const ids = [keptId, ...goneIds];
  return sql`"eventId" <> ${keptId} and ("eventId", "userId") in (
    select distinct on ("userId") "eventId", "userId" from ${sql.table(table)}
    where "eventId" = any(${ids}) order by "userId", array_position(${ids}::uuid[], "eventId"))`;
}
