import type { Member } from './arrange';

/** Reads a member's request in the queue and approves it. Gives its id. */
export async function publish(curator: Member, { id }: { id: string }): Promise<string> {
  const { items } = await curator.get('/curation/requests?limit=100');
  const { revision } = items.find((request) => request.id === id);
  return (await curator.post(`/curation/requests/${id}/approve`, { revision })).copyId;
}

export const report = (reporter: Pick<Member, 'post'>, kind: string, { id }, fields = {}) =>
  reporter.post('/reports', { target: { kind, id }, reason: 'spam', ...fields });
