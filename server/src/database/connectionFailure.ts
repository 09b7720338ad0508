import pg from 'pg';

/**
 * Connection exceptions, a read-only former primary, an idle transaction's timeout, too many
 * connections, and a shutdown or start in progress.
 */
const SQL_STATE_PATTERN = /^(08...|25006|25P03|53300|57P0[1-3])$/;

/** pg and pg-pool give these errors no code. */
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

const NETWORK_SYSTEM_CALLS = ['connect', 'getaddrinfo', 'read', 'write'];

/** True when `error` or its cause says that PostgreSQL was unreachable, so that a retry can succeed. */
export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return SQL_STATE_PATTERN.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isConnectionFailure);
  if (!(error instanceof Error)) return false;
  return (
    ('syscall' in error && NETWORK_SYSTEM_CALLS.includes(String(error.syscall))) ||
    MESSAGE_PATTERN.test(error.message) ||
    isConnectionFailure(error.cause)
  );
}
