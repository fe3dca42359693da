/** @jsxRuntime automatic @jsxImportSource react */
import fastifyStatic from '@fastify/static';
import {anyone} from '../access/rules';
import type {Feature} from '../context';
import {htmlDocument} from './brand';
import JoinPage, {JOIN_SCRIPT} from './JoinPage';
import {HTML, securePages} from './pageHeaders';
import PrivacyPage from './PrivacyPage';

const PAGE = {config: anyone, schema: {hide: true}};
/** Vite names each asset after its content. */
const FOR_EVER = {maxAge: '1y', immutable: true};

export const pageRoutes: Feature = async (app, {settings, consoleDir}) => {
  await securePages(app, settings);

  const pages = {
    '/join': htmlDocument(<JoinPage />),
    '/privacy': htmlDocument(<PrivacyPage contact={settings.mailFrom} />),
  };
  for (const [path, html] of Object.entries(pages)) {
    app.get(path, PAGE, (_request, reply) => reply.type(HTML).send(html));
  }
  app.get('/join.js', PAGE, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(JOIN_SCRIPT),
  );

  if (!consoleDir) {
    return;
  }
  await app.register(fastifyStatic, {
    root: consoleDir,
    serve: false,
    preCompressed: true,
  });
  for (const path of ['/', '/console', '/console/*']) {
    app.get(path, PAGE, (_request, reply) => reply.sendFile('index.html'));
  }
  app.get<{Params: {'*': string}}>('/*', PAGE, ({params}, reply) =>
    // @fastify/static does not set `Vary` for precompressed files.
    reply
      .header('vary', 'accept-encoding')
      .sendFile(params['*'], params['*'].startsWith('assets/') ? FOR_EVER : {}),
  );
};
