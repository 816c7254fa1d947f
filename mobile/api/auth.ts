import type {
  CheckedCode,
  CodeCheck,
  Credentials,
  LegalLinks,
  MailboxProof,
  MailRequest,
  NewSession,
} from '@debei/core/schemas/auth';
import { keepOffline } from '@/store/offlineCache';
import { api } from './base';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendSignInMail: build.mutation<void, MailRequest>({
      query: (body) => ({ url: '/auth/magic-link', method: 'POST', body }),
    }),
    checkCode: build.mutation<CheckedCode, CodeCheck>({
      query: (body) => ({ url: '/auth/check-code', method: 'POST', body }),
    }),
    verify: build.mutation<NewSession, MailboxProof>({
      query: (body) => ({ url: '/auth/verify', method: 'POST', body }),
    }),
    logIn: build.mutation<NewSession, Credentials>({
      query: (body) => ({ url: '/auth/password', method: 'POST', body }),
    }),
    legalLinks: build.query<LegalLinks, void>({
      query: () => '/legal',
      extraOptions: { quiet: true },
    }),
  }),
});

keepOffline(authApi.endpoints.legalLinks);

export const {
  useSendSignInMailMutation,
  useCheckCodeMutation,
  useVerifyMutation,
  useLogInMutation,
  useLegalLinksQuery,
} = authApi;
