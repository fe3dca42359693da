import {staffOf} from '../access/rules';
import type {Feature} from '../context';
import {idParams} from '../http/schemas';
import {sendJson} from '../http/sendJson';
import {ConsoleStream} from './consoleStream';
import {createFeeds} from './feeds';

export const liveRoutes: Feature = async (app, context) => {
  const feeds = createFeeds(context);
  app.addHook('preClose', async () => feeds.endStreams());
  app.addHook('onClose', () => feeds.close());

  app.get(
    '/events/:id/live',
    {
      config: staffOf('event'),
      exposeHeadRoute: false,
      schema: {
        summary: 'Follow the event as server-sent events',
        description:
          'A `snapshot`, then `markers` each second, `alert` and `changed` at once, and a `ping` every 5 s. With `Last-Event-ID`, what was missed comes in place of the snapshot.',
        params: idParams,
      },
    },
    ({params, tokenHash, headers}, reply) => {
      const session = tokenHash.toString('hex');
      const lastEventId = String(headers['last-event-id'] ?? '');
      feeds.follow(params.id, new ConsoleStream(reply, session, lastEventId));
    },
  );

  app.get(
    '/events/:id/live/snapshot',
    {
      config: staffOf('event'),
      schema: {
        summary:
          "Read the stream's snapshot, for polling where a stream cannot get through",
        params: idParams,
      },
    },
    async ({params}, reply) => sendJson(reply, await feeds.snapshot(params.id)),
  );
};
