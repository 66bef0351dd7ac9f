import { isIP } from 'node:net';
import path from 'node:path';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  tokenSecret: string;
  filesDirectory: string;
  host: string;
  port: number;
  metricsPort: number | undefined;
  trustedProxies: string[];
  logLevel: string;
  maxRequestsPerMinute: number;
  maxCodesPerHour: number;
  maxPendingOrders: number;
}

type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** A missing or wrong setting. The message is one line that starts with the setting's name. */
export class SettingError extends Error {
  constructor(name: string, problem: string, cause?: unknown) {
    const firstCause = cause instanceof AggregateError ? cause.errors[0] : cause;
    const causeText = firstCause instanceof Error ? `: ${firstCause.message.split('\n')[0]}` : '';
    super(`${name} ${problem}${causeText}`, { cause });
  }
}

export function readRequiredSetting(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw new SettingError(name, 'is required');
  return value;
}

function readInteger(environment: Environment, name: string, min: number, max: number): number | undefined {
  const text = environment[name]?.trim();
  if (!text) return undefined;
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new SettingError(name, `must be an integer from ${min} to ${max}, not "${text}"`);
  }
  return value;
}

function readLimit(environment: Environment, name: string): number | undefined {
  return readInteger(environment, name, 1, Number.MAX_SAFE_INTEGER);
}

export function readDatabaseUrl(environment: Environment): string {
  const url = readRequiredSetting(environment, 'DATABASE_URL');
  if (!/^postgres(ql)?:\/\//.test(url)) throw new SettingError('DATABASE_URL', 'must start with postgres://');
  return url;
}

function readTokenSecret(environment: Environment): string {
  const secret = readRequiredSetting(environment, 'TOKEN_SECRET');
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new SettingError('TOKEN_SECRET', `must have ${MIN_SECRET_LENGTH} characters or more`);
  }
  return secret;
}

function isProxyRange(range: string): boolean {
  const [address = '', prefixLength = '1'] = range.split('/');
  const maxPrefixLength = { 0: 0, 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return (
    NAMED_PROXY_RANGES.includes(range) ||
    (/^[1-9]\d*$/.test(prefixLength) && Number(prefixLength) <= maxPrefixLength)
  );
}

function readTrustedProxies(environment: Environment): string[] {
  const text = environment.TRUST_PROXY?.trim() || 'loopback';
  if (text === 'none') return [];
  const ranges = text.split(',').map((range) => range.trim());
  if (!ranges.every(isProxyRange)) {
    throw new SettingError(
      'TRUST_PROXY',
      `must be "loopback", "none", or a list of addresses or CIDR ranges, not "${text}"`,
    );
  }
  return ranges;
}

function readLogLevel(environment: Environment): string {
  const level = environment.LOG_LEVEL?.trim().toLowerCase() || 'info';
  if (!LOG_LEVELS.includes(level))
    throw new SettingError('LOG_LEVEL', `must be one of ${LOG_LEVELS.join(', ')}`);
  return level;
}

export function readSettings(environment: Environment): Settings {
  return {
    databaseUrl: readDatabaseUrl(environment),
    databasePoolSize: readInteger(environment, 'DATABASE_POOL_SIZE', 1, 1000) ?? 10,
    tokenSecret: readTokenSecret(environment),
    filesDirectory: path.resolve(readRequiredSetting(environment, 'FILES_DIR')),
    host: environment.HOST?.trim() || '127.0.0.1',
    port: readInteger(environment, 'PORT', 0, MAX_PORT) ?? 3000,
    metricsPort: readInteger(environment, 'METRICS_PORT', 1, MAX_PORT),
    trustedProxies: readTrustedProxies(environment),
    logLevel: readLogLevel(environment),
    maxRequestsPerMinute: readLimit(environment, 'LIMIT_REQUESTS_PER_MINUTE') ?? 1200,
    maxCodesPerHour: readLimit(environment, 'LIMIT_CODES_PER_HOUR') ?? 120,
    maxPendingOrders: readLimit(environment, 'LIMIT_PENDING_ORDERS') ?? 20,
  };
}
