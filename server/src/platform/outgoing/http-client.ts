export interface HttpRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: Uint8Array;
  /** For the whole exchange, redirects and download included. */
  timeoutMs?: number;
  /** Of the unpacked reply. */
  maxBytes?: number;
  /** How many to follow. With 0, and for a POST, a redirect is given back as the reply. */
  redirects?: number;
}

export interface HttpReply {
  status: number;
  headers: Pick<Headers, 'get' | 'has'>;
  /** Where the redirects ended. */
  url: string;
  bytes: Buffer;
}

/** For addresses that someone typed. Any status is a reply; all else is a `FetchError`. */
export type HttpClient = (url: string, request?: HttpRequest) => Promise<HttpReply>;

const FAILURES = {
  bad_address: 'The address is not an http or https address',
  not_public: 'The address is not on the public internet',
  unknown_host: 'No server has that name',
  unreachable: 'The server could not be reached, or broke off',
  bad_certificate: 'The server’s certificate is not valid',
  timeout: 'The server took too long',
  too_many_redirects: 'The server redirects too often',
  too_large: 'The reply is too large',
};
export type FetchFailure = keyof typeof FAILURES;

/** Never quotes the address, which may hold a secret, so it can be logged and shown. */
export class FetchError extends Error {
  override readonly name = 'FetchError';

  constructor(readonly reason: FetchFailure) {
    super(FAILURES[reason]);
  }
}
