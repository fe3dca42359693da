import {z} from 'zod';
import {id} from '../../core/api/common';

/** An id as the database's integer. */
export const key = id.transform(Number);

export const idParams = z.object({id: key});
export const eventIdQuery = z.object({eventId: key});

export const noContent = {204: z.undefined().describe('Done')};
