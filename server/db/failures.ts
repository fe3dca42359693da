import {DatabaseError} from 'pg';

/** SQLSTATE: connection, sign-in, missing database, deadlock, resources, not ready, shutdown. */
const PASSING_STATES = /^(08|28|3D|40|53|55|57|25006)/;
const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives these no code. */
const DRIVER_MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout|after calling end on the pool/;

/** Stands for an error in a worker thread for which `isDatabaseAway` was true. */
export class DatabaseUnavailableError extends Error {}

/** Whether the same request may well succeed in a moment. */
export const isDatabaseAway = (error: unknown): boolean => {
  const {code = '', message = '', syscall} = error as NodeJS.ErrnoException;
  return error instanceof DatabaseError
    ? PASSING_STATES.test(code)
    : error instanceof DatabaseUnavailableError ||
        syscall === 'connect' ||
        NETWORK_CODES.test(code) ||
        DRIVER_MESSAGES.test(message);
};

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof DatabaseError && error.constraint === constraint;

/** A unique or foreign key failed, because another request got there first. */
export const isLostRace = (error: unknown): boolean =>
  error instanceof DatabaseError &&
  (error.code === '23503' || error.code === '23505');
