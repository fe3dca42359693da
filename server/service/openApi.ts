import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {errorBody} from '../../core/api/common';
import {version} from '../../package.json';
import type {Access} from '../access/rules';

const callersOf = (access?: Access): string => {
  if (typeof access === 'object') {
    return access.organiserOnly
      ? "The event's organisers"
      : "The event's staff";
  }
  if (access === 'public') {
    return 'Anyone';
  }
  return access === 'staff' ? 'Any staff' : 'Participants';
};

/** Describes each route that is added after it, from its schemas and its access rule. */
export const describeApi = (app: FastifyInstance, publicUrl: string): void => {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Sweepline', version},
      servers: [{url: publicUrl}],
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: document => {
      const {schema, route} = document;
      const access = route.config?.access;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          tags: [callersOf(access)],
          security: access === 'public' ? [] : [{token: []}],
          response: {
            ...(schema?.response as object),
            '4xx': errorBody,
            503: errorBody,
          },
        },
      });
    },
  });
};
