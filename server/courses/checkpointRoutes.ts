import {
  checkpoint,
  checkpointChange,
  checkpointInput,
  passage,
  passageColumns,
} from '../../core/api/checkpoints';
import {listOf} from '../../core/api/common';
import {organiserOf, staffOf} from '../access/rules';
import type {Feature} from '../context';
import {idParams, noContent} from '../http/schemas';
import {sendJson} from '../http/sendJson';
import {changeSetup} from './changeSetup';
import {
  addCheckpoint,
  changeCheckpoint,
  removeCheckpoint,
  toCheckpoint,
} from './checkpoints';

export const checkpointRoutes: Feature = async (app, context) => {
  const {db, background} = context;

  app.get(
    '/events/:id/checkpoints',
    {
      config: staffOf('event'),
      schema: {
        summary: 'The checkpoints, by course and distance',
        params: idParams,
        response: {200: listOf(checkpoint)},
      },
    },
    async ({params}) => {
      const rows = await db
        .selectFrom('checkpoints')
        .selectAll()
        .where('eventId', '=', params.id)
        .orderBy('courseId')
        .orderBy('distanceM')
        .execute();
      return {items: rows.map(toCheckpoint)};
    },
  );

  app.post(
    '/events/:id/checkpoints',
    {
      config: organiserOf('event'),
      schema: {
        summary: 'Add a checkpoint at a distance along the route',
        params: idParams,
        body: checkpointInput,
        response: {200: checkpoint},
      },
    },
    request =>
      changeSetup(context, request, (trx, event) =>
        addCheckpoint(trx, event, request.body),
      ),
  );

  app.patch(
    '/checkpoints/:id',
    {
      config: organiserOf('checkpoint'),
      schema: {
        summary: 'Change a checkpoint',
        params: idParams,
        body: checkpointChange,
        response: {200: checkpoint},
      },
    },
    request =>
      changeSetup(context, request, (trx, event) =>
        changeCheckpoint(trx, event, request.params.id, request.body),
      ),
  );

  app.delete(
    '/checkpoints/:id',
    {
      config: organiserOf('checkpoint'),
      schema: {
        summary: 'Remove a checkpoint and its passages',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await changeSetup(context, request, trx =>
        removeCheckpoint(trx, request.params.id),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    '/checkpoints/:id/passages',
    {
      config: staffOf('checkpoint'),
      schema: {
        summary: 'Who has passed a checkpoint, and when',
        params: idParams,
        response: {200: listOf(passage)},
      },
    },
    async ({params}, reply) =>
      sendJson(reply, await background.readPassages(params.id)),
  );

  app.get(
    '/checkpoints/:id/passage-columns',
    {
      config: staffOf('checkpoint'),
      schema: {
        summary: "A checkpoint's passages in compact form",
        params: idParams,
        response: {200: passageColumns},
      },
    },
    async ({params}, reply) =>
      sendJson(reply, await background.readPassageColumns(params.id)),
  );
};
