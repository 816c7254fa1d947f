import { eventPath } from '@debei/core/links/addresses';
import { isComing } from '@debei/core/recurrence';
import { isForAll } from '@debei/core/visibility';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { networkOf } from '../../platform/http/network';
import { paced } from '../../platform/paced';
import { localLimiter, spend } from '../../platform/rate-limit';
import type { EventFacts } from '../events/tables';

const PER_FILE = 10_000;
const RATE = { points: 30, seconds: 60 };
/** Once their scripts have run, these screens show members' events too. */
const NOT_FOR_CRAWLERS = ['/places', '/recommended', '/sign-in', '/verify'];

/** A member agreed to the catalogue, not to search engines. That holds after their account is gone. */
export const isIndexed = (event: EventFacts): boolean => isForAll(event) && !event.wasPublic;

export function serveSitemap(app: FastifyInstance, { catalogue, clock, settings }: Context): void {
  const downloads = localLimiter(RATE);

  app.get('/robots.txt', async (_request, reply) => {
    await catalogue.refresh();
    const sitemaps = Array.from(
      { length: Math.ceil(catalogue.events.size / PER_FILE) || 1 },
      (_, index) =>
        `Sitemap: ${settings.PUBLIC_URL}/sitemap.xml${index ? `?part=${index + 1}` : ''}`,
    );
    const rules = NOT_FOR_CRAWLERS.map((path) => `Disallow: ${path}`);
    return reply
      .type('text/plain; charset=utf-8')
      .send(['User-agent: *', ...rules, '', ...sitemaps, ''].join('\n'));
  });

  app.get<{ Querystring: { part?: string } }>('/sitemap.xml', async ({ ip, query }, reply) => {
    await spend(downloads, networkOf(ip), 'rate_limited');
    await catalogue.refresh();
    const start = ((Number(query.part) || 1) - 1) * PER_FILE;
    const now = clock.now();
    let urls = '';
    // By id, so that every process puts an event into the same part.
    for await (const id of paced(
      [...catalogue.events.keys()].sort().slice(start, start + PER_FILE),
    )) {
      const event = catalogue.events.get(id);
      if (event && isIndexed(event) && isComing(event, now))
        urls += `<url><loc>${settings.PUBLIC_URL}${eventPath(id)}</loc></url>\n`;
    }
    return reply
      .type('application/xml; charset=utf-8')
      .send(
        `<?xml version="1.0" encoding="UTF-8"?>\n<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${urls}</urlset>\n`,
      );
  });
}
