import pg from 'pg';

/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and 55P03 (lock timeout). */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|55P03|55000)/;
const SOCKET_SYSCALLS = ['connect', 'read', 'write', 'getaddrinfo'];
/** pg reports a lost connection and a pool timeout as plain errors without a code. */
const CONNECTION_MESSAGE = /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  const { syscall = '', message = '' } = error as NodeJS.ErrnoException;
  return SOCKET_SYSCALLS.includes(syscall) || CONNECTION_MESSAGE.test(message);
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraintName;
}
