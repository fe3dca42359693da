import type {ServerResponse} from 'node:http';
import {isAxiosError} from 'axios';
import Fastify from 'fastify';
import type {FastifyInstance, HTTPMethods} from 'fastify';
import {packRunner} from '../../core/api/live';
import {readGpx} from '../../server/courses/readGpx';
import {HttpError} from './memoryRace';
import type {MemoryRace, ParticipantRecord} from './memoryRace';
import type {MemoryServer} from './memoryServer';

export const STAFF_TOKEN = 'staff';

type RouteRequest = {token: string; id: string; body: any};
type Routes = Record<string, (request: RouteRequest) => unknown>;

const createParticipantRoutes = ({api}: MemoryServer): Routes => ({
  'POST /codes/redeem': ({body}) => api.redeem(body.code, body.deviceId),
  'GET /me': ({token}) => api.me(token),
  'GET /me/route': ({token}) => api.route(token),
  'PATCH /me': ({token, body}) => api.changeState(token, body),
  'PUT /me/readiness': ({token, body}) => api.reportReadiness(token, body),
  'DELETE /me/device': ({token}) => api.releaseCode(token),
  'DELETE /me/session': ({token}) => api.leave(token),
  'POST /points': ({token, body}) => api.upload(token, body),
  'POST /alerts': ({token, body}) => api.raiseSos(token, body),
});

const listUnresolvedAlerts = ({records}: MemoryRace): unknown[] =>
  records.flatMap(({sos}) => (sos && sos.state !== 'resolved' ? sos : []));

const createStaffRoutes = (race: MemoryRace): Routes => {
  const findRecord = (id: string): ParticipantRecord =>
    race.records.find(({participant}) => participant.id === id)!;
  const toDetail = ({
    participant,
    code,
    readiness,
  }: ParticipantRecord): unknown => ({
    ...participant,
    code,
    readiness,
  });
  return {
    'PATCH /events/:id': ({body}) => race.updateEvent(body),
    'POST /events/:id/route': async ({body}) => {
      const {points} = await readGpx(body).catch(({message}) => {
        throw new HttpError(422, 'bad_gpx', message);
      });
      return race.setRoute(points);
    },
    'POST /events/:id/participants': ({body}) =>
      toDetail(race.addParticipant(body.name, body.bib)),
    // `addParticipant` has already assigned each code.
    'POST /events/:id/codes': () => ({generated: 0}),
    'POST /events/:id/messages': ({body}) => race.sendMessage(body.text),
    'GET /participants': () => ({items: race.records.map(toDetail)}),
    'GET /participants/:id': ({id}) => toDetail(findRecord(id)),
    'GET /participants/:id/points': ({id}) => ({
      items: [...findRecord(id).points.values()].sort((a, b) => a.seq - b.seq),
    }),
    'POST /participants/:id/reset-device': ({id}) =>
      race.resetDevice(findRecord(id)),
    'GET /alerts': () => ({items: listUnresolvedAlerts(race)}),
    'PATCH /alerts/:id': ({id, body}) =>
      Object.assign(race.records.find(({sos}) => sos?.id === id)!.sos!, body),
  };
};

/** Sends a full snapshot on connection and after every response. There are no deltas. */
const registerLiveStream = (app: FastifyInstance, race: MemoryRace): void => {
  const streams = new Set<ServerResponse>();
  const sendSnapshot = (stream: ServerResponse): void => {
    const origin = {lat: 0, lon: 0, now: race.clock.now()};
    const rows = race.records.map(({participant, position}) => {
      const fix = position && {...position, progressM: null};
      const runner = {...participant, stale: false, notMoving: false, fix};
      return packRunner(runner, origin);
    });
    const data = JSON.stringify({
      origin,
      rows,
      alerts: listUnresolvedAlerts(race),
    });
    stream.write(`event: snapshot\ndata: ${data}\n\n`);
  };
  app.addHook('onResponse', async () => streams.forEach(sendSnapshot));
  app.get('/events/:id/live', (_, reply) => {
    const {raw} = reply.hijack();
    raw.writeHead(200, {'content-type': 'text/event-stream'});
    streams.add(raw.on('close', () => streams.delete(raw)));
    sendSnapshot(raw);
  });
};

/** Serves `server` over HTTP on an ephemeral port. */
export const listenOnLoopback = async (
  server: MemoryServer,
): Promise<{url: string; close(): Promise<void>}> => {
  const app = Fastify({forceCloseConnections: true});
  app.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer'},
    (_, bytes, done) => done(null, bytes),
  );
  app.setErrorHandler((thrown, request, reply) => {
    if (thrown instanceof HttpError) {
      const {status, error, message} = thrown;
      reply.code(status).send({error, message});
    } else if (!isAxiosError(thrown)) {
      reply.send(thrown);
    } else if (thrown.response) {
      reply.code(thrown.response.status).send(thrown.response.data);
    } else {
      request.socket.destroy();
    }
  });
  registerLiveStream(app, server.race);

  const staffRoutes = createStaffRoutes(server.race);
  const routes = {...createParticipantRoutes(server), ...staffRoutes};
  for (const [route, handle] of Object.entries(routes)) {
    const [method, url] = route.split(' ');
    app.route<{Params: {id: string}}>({
      method: method as HTTPMethods,
      url,
      handler: async ({headers, params, body}, reply) => {
        const token = headers.authorization?.replace('Bearer ', '') ?? '';
        if (route in staffRoutes && token !== STAFF_TOKEN) {
          throw new HttpError(401, 'unauthorised');
        }
        const responseBody = await handle({token, id: params.id, body});
        return reply
          .code(responseBody === undefined ? 204 : 200)
          .send(responseBody);
      },
    });
  }
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {url, close: () => app.close()};
};
