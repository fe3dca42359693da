import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';
import type {Settings} from '../settings';

export const HTML = 'text/html; charset=utf-8';

/** Gives a plugin's routes the headers that a page in a browser needs. */
export const securePages = async (
  scope: FastifyInstance,
  {publicUrl, mapTileUrl}: Settings,
): Promise<void> => {
  const tileOrigins = mapTileUrl
    ? [mapTileUrl.split('/', 3).join('/').replace('{s}', '*')]
    : [];
  await scope.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which blanks a page on plain http.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and Leaflet write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', ...tileOrigins],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: {action: 'deny'},
    // Tile servers refuse requests that name no site.
    referrerPolicy: {policy: 'strict-origin'},
    hsts: publicUrl.startsWith('https:') && {includeSubDomains: false},
  });
};
