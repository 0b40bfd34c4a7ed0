import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const QUERY_CANCELED = '57014';

/** The SQLSTATE codes and classes that describe the server's condition, not the statement. */
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a demoted primary
  '25P03', // idle-in-transaction timeout
  '28', // invalid authorization
  '3D000', // database does not exist
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '55000', // database does not accept connections
  '57P', // shutdown, start-up or terminated connection
];

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function isSocketError(error: Error): boolean {
  // Node.js aggregates the errors of a host name that has several addresses.
  return error instanceof AggregateError
    ? error.errors.some(isSocketError)
    : 'syscall' in error;
}

export function isDatabaseUnavailable(error: Error): boolean {
  return error instanceof DatabaseError
    ? UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix =>
        error.code?.startsWith(prefix),
      )
    : isSocketError(error) || CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isStatementTimeout(error: Error): boolean {
  return error instanceof DatabaseError
    ? error.code === QUERY_CANCELED
    : error.message === 'Query read timeout';
}

/** True if a write referenced an account that was deleted while the request ran. */
export function isMissingUser(error: Error): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    Boolean(error.constraint?.endsWith('_user_id_fkey'))
  );
}
