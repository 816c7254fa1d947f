import type { KyselyPlugin } from 'kysely';

/**
 * A finished query of pg's lives until the next full garbage collection, and its rows with it.
 * Moving them out lets them go with the request, which under load nearly halves the process's memory.
 */
export const releaseRows: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result: { numAffectedRows, rows } }) => ({
    numAffectedRows,
    rows: rows.splice(0),
  }),
};
