import { createSigner, createVerifier, TokenError } from 'fast-jwt';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** A token names a session and nothing else: roles and permissions are read from the database. */
export interface TokenClaims {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(claims: TokenClaims): string;
  /** Returns null for a malformed, forged or expired token. */
  verify(token: string): TokenClaims | null;
}

export function createAccessTokens(secret: string): AccessTokens {
  const signJwt = createSigner({ key: secret, algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFETIME_MS });
  const verifyJwt = createVerifier({ key: secret, algorithms: ['HS256'] });
  return {
    sign: ({ userId, sessionId }) => signJwt({ sub: userId, sid: sessionId }),
    verify(token) {
      try {
        const payload: { sub: string; sid: string } = verifyJwt(token);
        return { userId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
