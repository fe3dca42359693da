import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Foundation} from '../context';
import {ApiError, forbidden, notFound} from '../http/errors';
import {key} from '../http/schemas';
import {
  findAssignment,
  findParticipantCaller,
  findStaffCaller,
  notJoined,
  signedOut,
} from './callers';
import type {Access, EventAccess} from './rules';
import {sessionOfTicket} from './tickets';
import {getBearerToken, hashToken} from './tokens';

type Unchecked = Record<string, unknown>;

const admitBearer = (request: FastifyRequest): void => {
  const token = getBearerToken(request);
  if (!token) {
    throw notJoined();
  }
  request.token = token;
};

const admitParticipant = async (
  request: FastifyRequest,
  {db}: Foundation,
): Promise<void> => {
  admitBearer(request);
  request.tokenHash = hashToken(request.token);
  const participant = await findParticipantCaller(db, request.tokenHash);
  if (!participant) {
    throw notJoined();
  }
  request.participant = participant;
};

const findSessionHash = async (
  request: FastifyRequest,
  {db, clock}: Foundation,
): Promise<Buffer | null> => {
  const {ticket} = request.query as Unchecked;
  if (typeof ticket === 'string') {
    const [path] = request.url.split('?');
    return sessionOfTicket(db, ticket, path, clock.now());
  }
  const token = getBearerToken(request);
  return token ? hashToken(token) : null;
};

const admitStaff = async (
  request: FastifyRequest,
  foundation: Foundation,
): Promise<void> => {
  const {db, clock} = foundation;
  const tokenHash = await findSessionHash(request, foundation);
  const staff =
    tokenHash && (await findStaffCaller(db, tokenHash, clock.now()));
  if (!staff) {
    throw signedOut();
  }
  request.tokenHash = tokenHash;
  request.staff = staff;
};

const admitToEvent = async (
  request: FastifyRequest,
  {db}: Foundation,
  {subject, organiserOnly}: EventAccess,
): Promise<void> => {
  const inQuery = subject === 'eventInQuery';
  const thing = inQuery ? 'event' : subject;
  const given = inQuery
    ? (request.query as Unchecked).eventId
    : (request.params as Unchecked).id;
  if (given === undefined) {
    throw new ApiError(400, 'invalid', 'Name the event with ?eventId=.');
  }
  const id = key.safeParse(given).data;
  const assignment =
    id && (await findAssignment(db, request.staff.id, thing, id));
  // What belongs to another event looks the same as what does not exist.
  if (!assignment) {
    throw notFound(thing);
  }
  if (organiserOnly && assignment.role !== 'organiser') {
    throw forbidden('Only an organiser of this event can do that.');
  }
  request.assignment = assignment;
};

const admit = async (
  request: FastifyRequest,
  foundation: Foundation,
  access: Access,
): Promise<void> => {
  switch (access) {
    case 'public':
      return;
    case 'bearer':
      return admitBearer(request);
    case 'participant':
      return admitParticipant(request, foundation);
    case 'staff':
      return admitStaff(request, foundation);
    default:
      await admitStaff(request, foundation);
      return admitToEvent(request, foundation, access);
  }
};

/** Checks each request against its route's rule, before the body is read. */
export const guardRoutes = (
  app: FastifyInstance,
  foundation: Foundation,
): void => {
  for (const name of [
    'token',
    'tokenHash',
    'participant',
    'staff',
    'assignment',
  ]) {
    app.decorateRequest(name);
  }
  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access) {
      throw new Error(`${method} ${url} must declare who may call it`);
    }
  });
  app.addHook('onRequest', (request, reply) => {
    const {access} = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    return access
      ? admit(request, foundation, access)
      : Promise.reject(notFound('address'));
  });
};
