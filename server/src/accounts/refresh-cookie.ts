import type { Tokens } from '@nahar/shared/accounts/types';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { REFRESH_TOKEN_LIFETIME_SECONDS } from './sessions';

export const REFRESH_COOKIE_NAME = 'nahar_refresh';

const COOKIE_OPTIONS = { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

export function readRefreshCookie(request: FastifyRequest): string {
  return request.cookies[REFRESH_COOKIE_NAME] ?? '';
}

/** Moves the refresh token from a response body into a cookie that scripts cannot read. */
export function moveRefreshTokenToCookie<Body extends Required<Tokens>>(
  reply: FastifyReply,
  { refreshToken, ...body }: Body,
) {
  reply.setCookie(REFRESH_COOKIE_NAME, refreshToken, {
    ...COOKIE_OPTIONS,
    maxAge: REFRESH_TOKEN_LIFETIME_SECONDS,
  });
  return body;
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(REFRESH_COOKIE_NAME, COOKIE_OPTIONS);
}
