/** @jsxRuntime automatic @jsxImportSource react */
import {sql} from 'kysely';
import type {NotNull} from 'kysely';
import QRCode from 'qrcode';
import {z} from 'zod';
import {CARDS_PER_PAGE} from '../../core/api/participants';
import {organiserOf} from '../access/rules';
import type {Feature} from '../context';
import {readEvent} from '../events/readEvents';
import {idParams} from '../http/schemas';
import {inTurns} from '../inTurns';
import {htmlDocument} from '../pages/brand';
import {joinLink} from '../pages/JoinPage';
import {HTML, securePages} from '../pages/pageHeaders';
import CodeCards from './CodeCards';
import type {CodeCard} from './CodeCards';

const QR_CODES_PER_TURN = 5;

export const cardRoutes: Feature = async (app, {db, settings}) => {
  await securePages(app, settings);

  app.get(
    '/events/:id/cards.html',
    {
      config: organiserOf('event'),
      schema: {
        summary: `Printable code cards in bib order, ${CARDS_PER_PAGE} to a page`,
        params: idParams,
        querystring: z.object({
          page: z.coerce.number().int().min(1).max(10_000).default(1),
        }),
      },
    },
    async ({params, query}, reply) => {
      const skipped = (query.page - 1) * CARDS_PER_PAGE;
      const event = await readEvent(db, params.id);
      const entrants = await db
        .selectFrom('participants')
        .select(['bib', 'name', 'code'])
        .select(eb => eb.fn.countAll<number>().over().as('total'))
        .where('eventId', '=', params.id)
        .where('code', 'is not', null)
        .$narrowType<{code: NotNull}>()
        .orderBy(sql`length(ltrim(bib, '0'))`)
        .orderBy(sql`ltrim(bib, '0')`)
        .offset(skipped)
        .limit(CARDS_PER_PAGE)
        .execute();

      const cards: CodeCard[] = [];
      for await (const some of inTurns(entrants, QR_CODES_PER_TURN)) {
        for (const entrant of some) {
          const link = joinLink(settings.publicUrl, entrant.code);
          const qrSvg = await QRCode.toString(link, {type: 'svg'});
          cards.push({...entrant, qrSvg});
        }
      }
      reply.type(HTML);
      return htmlDocument(
        <CodeCards
          eventName={event.name}
          cards={cards}
          skipped={skipped}
          total={entrants[0]?.total ?? 0}
        />,
      );
    },
  );
};
