import {downloadLink, downloadRequest} from '../../core/api/staff';
import type {Feature} from '../context';
import {invalid} from '../http/errors';
import {anyStaff} from './rules';
import {issueTicket} from './tickets';

const EXPORT_PATH =
  /^(\/[a-z]+\/\d+\/[a-z-]+\.(?:csv|gpx|html))(?:\?([\w=&]+))?$/;

export const downloadRoutes: Feature = async (app, {db, clock}) => {
  app.post(
    '/downloads',
    {
      config: anyStaff,
      schema: {
        summary:
          "Make a short-lived link to an export, with the caller's rights",
        body: downloadRequest,
        response: {200: downloadLink},
      },
    },
    async ({body, tokenHash}) => {
      const [, path, query] = EXPORT_PATH.exec(body.path) ?? [];
      if (!path) {
        throw invalid('Name an export, such as /events/1/log.csv.');
      }
      const search = new URLSearchParams(query);
      search.set('ticket', await issueTicket(db, tokenHash, path, clock.now()));
      return {path: `${path}?${search}`};
    },
  );
};
