import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './api-error';

/** Counts one request for a user id or an address, and throws `rate_limited` past the limit. */
export type RequestLimiter = (clientKey: string) => Promise<void>;

/** The counters are per process, and shared by HTTP requests and socket events. */
export function createRequestLimiter(maxPerMinute: number): RequestLimiter {
  const limiter = new RateLimiterMemory({ points: maxPerMinute, duration: 60 });
  return async (clientKey) => {
    try {
      await limiter.consume(clientKey);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw createRateLimitError('requestsPerMinute', maxPerMinute, Math.ceil(rejection.msBeforeNext / 1000));
    }
  };
}
