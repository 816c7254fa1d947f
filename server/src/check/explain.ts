import * as z from 'zod';

const CAUSES: [RegExp, string][] = [
  [/ECONNREFUSED/, 'Nothing listens at that host and port.'],
  [/ENOTFOUND|EAI_AGAIN/, 'That host name is not known.'],
  [/ETIMEDOUT|timeout/i, 'It did not answer in time; a firewall may be in the way.'],
  [/wrong version number/, 'That port does not start with TLS.'],
  [
    /self.signed|unable to (verify|get local issuer)/,
    'Its certificate is not trusted. If you issued it yourself, name its file in NODE_EXTRA_CA_CERTS.',
  ],
];

/** Why a trial failed, as a sentence. */
export function explain(error: unknown): string {
  if (error instanceof z.ZodError) return 'Something else answers there.';
  const { code, message } = error as NodeJS.ErrnoException;
  const known = CAUSES.find(([signs]) => signs.test(`${code} ${message}`));
  return known?.[1] ?? `${(message || String(code)).replace(/[.\s]+$/, '')}.`;
}
