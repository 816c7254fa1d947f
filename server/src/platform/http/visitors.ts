import { RATES } from '@debei/core/limits';
import type { FastifyRequest } from 'fastify';
import type { Viewer } from '../context';
import { localLimiter, spend } from '../rate-limit';
import { newVisitor } from '../visitor';
import { networkOf } from './network';

/** Counts a request without a session against its network, before it costs a query. */
export function admitVisitors(prepare: () => Promise<void>): {
  meter: (request: FastifyRequest) => Promise<void>;
  admit: (request: FastifyRequest) => Promise<Viewer>;
} {
  const requests = localLimiter(RATES.anonymousRequests);
  const meter = ({ ip }: FastifyRequest): Promise<void> =>
    spend(requests, networkOf(ip), 'rate_limited');
  return {
    meter,
    async admit(request) {
      if (request.routeOptions.config.metered !== false) {
        await meter(request);
        await prepare();
      }
      return newVisitor();
    },
  };
}

export type Visitors = ReturnType<typeof admitVisitors>;
