import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';
import type { AccessTokens } from './access-tokens';
import type { Database } from './database/tables';
import type { Gateways } from './gateways';
import type { Settings } from './settings';

/** The first parameter of every action. */
export interface ServerContext {
  settings: Settings;
  gateways: Gateways;
  log: FastifyBaseLogger;
  accessTokens: AccessTokens;
  sockets: Server;
  /** The pool, or the current transaction inside `runTransaction`. */
  database: Database;
  /** Runs a side effect once the current transaction commits, or immediately outside one. */
  runAfterCommit(effect: () => void): void;
}
