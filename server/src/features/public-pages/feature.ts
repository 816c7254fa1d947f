import type { Feature } from '../../platform/feature';
import { serveEventPages } from './event-route';
import { serveSitemap } from './sitemap';

/** What people without the app, messengers and search engines get of the public events. */
export const publicPagesFeature: Feature = {
  pages(app, ctx) {
    serveEventPages(app, ctx);
    serveSitemap(app, ctx);
  },
};
