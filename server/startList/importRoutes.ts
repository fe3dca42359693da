import {importAnswer, importPreview} from '../../core/api/participants';
import {organiserOf} from '../access/rules';
import type {Feature} from '../context';
import {changeSetup} from '../courses/changeSetup';
import {acceptFiles} from '../http/bodies';
import {idParams} from '../http/schemas';
import {planImport} from './planImport';
import {readStartList} from './readStartList';
import type {StartList} from './readStartList';
import {readField, saveImport} from './saveImport';

const MAX_FILE_BYTES = 64 * 2 ** 20;
const PREVIEW_ROWS = 5;

export const importRoutes: Feature = async (app, context) => {
  const {db, tracking} = context;
  const fileFromOrganiser = {
    config: organiserOf('event'),
    bodyLimit: MAX_FILE_BYTES,
  };
  const fileSchema = {consumes: ['application/octet-stream'], params: idParams};
  acceptFiles(app);

  const read = async (eventId: number, body: unknown): Promise<StartList> =>
    readStartList(
      body as Buffer,
      await db
        .selectFrom('courses')
        .select(['id', 'name'])
        .where('eventId', '=', eventId)
        .orderBy('id')
        .execute(),
    );

  app.post(
    '/events/:id/participants/import/preview',
    {
      ...fileFromOrganiser,
      schema: {
        ...fileSchema,
        summary: 'What importing the CSV file in the body would do',
        response: {200: importPreview},
      },
    },
    async ({params, body}) => {
      const list = await read(params.id, body);
      const plan = await planImport(list, await readField(db, params.id));
      return {
        added: plan.additions.length,
        updated: plan.updates.length,
        usedColumns: list.usedColumns,
        ignoredColumns: list.ignoredColumns,
        firstRows: list.entries.slice(0, PREVIEW_ROWS),
      };
    },
  );

  app.post(
    '/events/:id/participants/import',
    {
      ...fileFromOrganiser,
      schema: {
        ...fileSchema,
        summary: 'Add and update participants from the CSV file in the body',
        response: {200: importAnswer},
      },
    },
    async request => {
      const list = await read(request.params.id, request.body);
      return changeSetup(context, request, async (trx, event) => {
        const plan = await planImport(list, await readField(trx, event.id));
        await saveImport(trx, tracking, event.id, plan);
        const answer = {
          added: plan.additions.length,
          updated: plan.updates.length,
        };
        return {
          answer,
          logText: `Imported a start list: ${answer.added} added, ${answer.updated} updated`,
          topics: ['roster'],
        };
      });
    },
  );
};
