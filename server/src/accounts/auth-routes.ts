import { refreshTokenSchema, requestCodeSchema, verifyCodeSchema } from '@nahar/shared/accounts/schemas';
import { getClientAddress } from '../platform/http/client-address';
import { allowAnyone, defineRoute } from '../platform/http/route';
import { requireUser } from './access';
import { clearRefreshCookie, moveRefreshTokenToCookie, readRefreshCookie } from './refresh-cookie';
import { refreshSession } from './refresh-session';
import { requestCode } from './request-code';
import { endSessions, signOut } from './sessions';
import { verifyCode } from './verify-code';

export const authRoutes = [
  defineRoute({
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a one-time sign-in code by SMS',
    access: allowAnyone,
    body: requestCodeSchema,
    handle: (context, { body, request }) => requestCode(context, body, getClientAddress(request)),
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: allowAnyone,
    body: verifyCodeSchema,
    async handle(context, { body, reply }) {
      const result = await verifyCode(context, body);
      return body.cookie ? moveRefreshTokenToCookie(reply, result) : result;
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token of the body or the cookie',
    access: allowAnyone,
    body: refreshTokenSchema,
    async handle(context, { body, request, reply }) {
      if (body.refreshToken) return refreshSession(context, body.refreshToken);
      return moveRefreshTokenToCookie(reply, await refreshSession(context, readRefreshCookie(request)));
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token',
    access: allowAnyone,
    body: refreshTokenSchema,
    async handle(context, { body, request, reply }) {
      await signOut(context, body.refreshToken || readRefreshCookie(request));
      clearRefreshCookie(reply);
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: "End all of the user's sessions",
    access: requireUser,
    async handle(context, { actor, reply }) {
      await endSessions(context, { userId: actor.id });
      clearRefreshCookie(reply);
    },
  }),
];
