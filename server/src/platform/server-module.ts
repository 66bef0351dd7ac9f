import type { ServerContext } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs/job';
import type { SocketEvent } from './realtime/socket-event';

export interface UserIdentity {
  id: string;
  phone: string;
  name: string | null;
}

/** What one domain contributes to the server. */
export interface ServerModule {
  name: string;
  routes: Route[];
  jobs?: Job<never>[];
  socketEvents?: SocketEvent[];
  /** Installs shipped content at every start. Runs in a transaction, in one process at a time. */
  installContent?(context: ServerContext): Promise<void>;
  /** Returns this domain's sections of a user's data export. */
  exportUserData?(context: ServerContext, user: UserIdentity): Promise<Record<string, unknown>>;
  /** Erases what identifies the user, inside the deletion's transaction. Throwing cancels the deletion. */
  eraseUserData?(context: ServerContext, user: UserIdentity): Promise<void>;
}
