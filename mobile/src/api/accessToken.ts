import type { Tokens } from '@nahar/shared/accounts/types';
import axios from 'axios';
import { resolveServerUrl } from '../config/serverUrl';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { clearTokens, loadTokens, saveTokens } from '../services/token.service';
import { toApiError } from './apiError';

/** Shorter than the token's 15 minutes, so that downloads and images, which cannot retry, get a valid one. */
const MAX_TOKEN_AGE_MS = 12 * 60_000;

interface TokenSession {
  accessToken: string | null;
  receivedAt: number;
  pendingRefresh: Promise<string | null> | null;
}

let session: TokenSession | null = null;
let handleExpiry: (() => void) | undefined;

export function setSessionExpiryHandler(handler: () => void): void {
  handleExpiry = handler;
}

export async function startTokenSession(tokens: Tokens): Promise<void> {
  await saveTokens(tokens);
  session = { accessToken: tokens.accessToken, receivedAt: Date.now(), pendingRefresh: null };
}

/** Continues a sign-in from an earlier launch. The first request refreshes its token. */
export function resumeTokenSession(): void {
  session = { accessToken: null, receivedAt: 0, pendingRefresh: null };
}

/** Makes later requests anonymous. The stored refresh token remains, so that it can be revoked. */
export function endTokenSession(): void {
  session = null;
}

/** Marks a token that the server rejected. Does nothing if it has already been replaced. */
export function discardAccessToken(rejectedToken: string | null): void {
  if (session?.accessToken === rejectedToken) session.accessToken = null;
}

/**
 * Returns a valid access token, or null when signed out. Concurrent callers share one refresh.
 * Rejects, and keeps the session, when the refresh fails for any reason other than `unauthenticated`.
 */
export async function getAccessToken(): Promise<string | null> {
  if (!session) return null;
  if (session.accessToken && Date.now() - session.receivedAt < MAX_TOKEN_AGE_MS) return session.accessToken;
  session.pendingRefresh ??= refreshTokens(session);
  return session.pendingRefresh;
}

/** Headers for a request that does not go through `httpClient`. */
export async function getAuthHeaders(): Promise<Record<string, string>> {
  const accessToken = await getAccessToken();
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

async function refreshTokens(refreshedSession: TokenSession): Promise<string | null> {
  try {
    const storedTokens = await loadTokens();
    const { data: tokens } = await axios.post<Tokens>(
      resolveServerUrl('/api/auth/refresh'),
      { refreshToken: storedTokens?.refreshToken },
      { withCredentials: true, timeout: REQUEST_TIMEOUT_MS },
    );
    if (session !== refreshedSession) return null;
    await saveTokens(tokens);
    refreshedSession.accessToken = tokens.accessToken;
    refreshedSession.receivedAt = Date.now();
    return tokens.accessToken;
  } catch (error) {
    if (toApiError(error).code !== 'unauthenticated') throw error;
    if (session === refreshedSession) {
      endTokenSession();
      handleExpiry?.();
      await clearTokens();
    }
    return null;
  } finally {
    refreshedSession.pendingRefresh = null;
  }
}
