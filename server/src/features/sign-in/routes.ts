import {
  checkedCode,
  codeCheck,
  credentials,
  mailboxProof,
  mailRequest,
  newSession,
  passwordChange,
} from '@debei/core/schemas/auth';
import { user } from '@debei/core/schemas/user';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { networkOf } from '../../platform/http/network';
import { endSessions } from '../accounts/sessions';
import { write } from '../accounts/write';
import type { Caller } from './callers';
import { createSignInLimits, type Attempt } from './limits';
import { sendSignInMail } from './mailbox';
import { changePassword } from './passwords';
import { signInByMail, signInByPassword, tryCode } from './service';

export function signInRoutes(api: Api, ctx: Context): void {
  const limits = createSignInLimits(ctx);
  const config = { access: 'anyone', metered: true } as const;
  const attemptOf = (
    { ip }: FastifyRequest,
    { clientId, deviceId }: Pick<Caller, 'clientId' | 'deviceId'>,
    sessionId?: string,
  ): Attempt => ({
    limits,
    caller: { network: networkOf(ip), clientId, deviceId, sessionId },
  });

  api.post(
    '/auth/magic-link',
    { config, schema: { summary: 'Mail a sign-in link and code', body: mailRequest } },
    async (request, reply) => {
      await sendSignInMail(ctx, attemptOf(request, request.body), request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/check-code',
    {
      config,
      schema: {
        summary: 'Check a mailed code without using it up, and learn whether there is an account',
        body: codeCheck,
        response: { 200: checkedCode },
      },
    },
    (request) => tryCode(ctx, attemptOf(request, request.body), request.body),
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary:
          "Sign in or up with a link's token, or with e-mail, code and optionally a new password",
        body: mailboxProof,
        response: { 200: newSession },
      },
    },
    (request) => signInByMail(ctx, attemptOf(request, request.body), request.body),
  );

  api.post(
    '/auth/password',
    {
      config,
      schema: {
        summary: 'Sign in with a password',
        body: credentials,
        response: { 200: newSession },
      },
    },
    (request) => signInByPassword(ctx, attemptOf(request, request.body), request.body),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this session' } },
    async ({ viewer }, reply) => {
      await write(ctx, viewer, (tx) => endSessions(tx, [viewer.sessionId]));
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/password',
    {
      schema: {
        summary:
          'Set your password, or change it with the current one or a mailed code; ends other sessions',
        body: passwordChange,
        response: { 200: user },
      },
    },
    (request) =>
      changePassword(
        ctx,
        attemptOf(request, {}, request.viewer.sessionId),
        request.viewer,
        request.body,
      ),
  );
}
