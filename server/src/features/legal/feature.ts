import { legalLinks } from '@debei/core/schemas/auth';
import type { Feature } from '../../platform/feature';
import { contactAddress, legalUrl } from '../../platform/operator';
import { serveLegalPages } from './pages';

/** The operator's terms, privacy notice, imprint and contact. */
export const legalFeature: Feature = {
  pages: serveLegalPages,
  routes(api, { settings }) {
    api.get(
      '/legal',
      {
        config: { access: 'anyone', metered: true },
        schema: {
          summary: "The operator's legal pages and contact",
          response: { 200: legalLinks },
        },
      },
      async () => ({
        terms: legalUrl(settings, 'terms'),
        privacy: legalUrl(settings, 'privacy'),
        imprint: legalUrl(settings, 'imprint'),
        contact: contactAddress(settings),
      }),
    );
  },
};
