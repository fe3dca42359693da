/** What the dev page is told of the demo race. */
export type DemoSummary = {
  /** Differs with each `npm run dev`. */
  runId: string;
  eventId: string;
  /** Where along the route the stand-in phone's runner joins the field. */
  midFieldM: number;
  unusedCodes: {bib: string; name: string; code: string}[];
};
