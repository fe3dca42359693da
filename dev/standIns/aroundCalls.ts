type AsyncCalls<Calls> = Record<
  keyof Calls,
  (...args: never[]) => Promise<unknown>
>;

/** A copy of `calls` in which `around` decides whether and when each one is made. */
export const aroundCalls = <Calls extends AsyncCalls<Calls>>(
  calls: Calls,
  around: (
    call: () => Promise<unknown>,
    name: keyof Calls,
    args: unknown[],
  ) => Promise<unknown>,
): Calls =>
  Object.fromEntries(
    (Object.keys(calls) as (keyof Calls)[]).map(name => [
      name,
      (...args: never[]) => around(() => calls[name](...args), name, args),
    ]),
  ) as Calls;
