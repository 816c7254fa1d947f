import { signIn } from './mailbox';
import { startServer } from './test-server';

/** Accounts without PostgreSQL or SMTP. It accepts any token that it issued, and no other. */
export async function startAccountServer() {
  const server = await startServer({ backend: 'memory' });
  return {
    url: server.url,
    issueToken: async (email: string): Promise<string> => (await signIn(server, email)).token,
    close: () => server.close(),
  };
}
