import {z} from 'zod';

/** Ids are PostgreSQL integers, written as strings. */
export const id = z.string().regex(/^[1-9]\d{0,8}$/, 'Not an id');
export const time = z.iso.datetime({offset: true});
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** With no offset, a time is read in the event's time zone. */
export const eventTime = z.iso.datetime({
  offset: true,
  local: true,
  error: 'Choose a date and time',
});

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const storable = /^[^\0\uD800-\uDFFF]*$/u;

export const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters`)
    .regex(storable, 'Remove the characters that are not text');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@club.org');

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>}> => z.object({items: z.array(item)});
export type List<Item> = {items: Item[]};

export const rowProblem = z.object({row: z.number(), message: z.string()});
export type RowProblem = z.infer<typeof rowProblem>;

export const errorBody = z.object({
  error: z.string(),
  message: z.string(),
  problems: z.array(rowProblem).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
