/** What an edit sends, so that it never undoes a colleague's change to another field. */
export const changedFields = <Values extends object>(
  before: Values | undefined,
  after: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => value !== before?.[name as keyof Values],
    ),
  ) as Partial<Values>;
