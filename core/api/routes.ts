import {z} from 'zod';
import {id} from './common';

export const routePoint = z.object({
  lat: z.number(),
  lon: z.number(),
  ele: z.number().optional(),
  /** Along the full route, so that a simplified copy gives the same kilometres. */
  distanceM: z.number(),
  /** The step from the previous point is neither route nor distance. */
  gapBefore: z.literal(true).optional(),
});
export type RoutePoint = z.infer<typeof routePoint>;

export const waypoint = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Waypoint = z.infer<typeof waypoint>;

/** A route never changes: each upload makes one with a new id. */
export const route = z.object({
  id,
  eventId: id,
  gpxFileName: z.string(),
  lengthM: z.number(),
  points: z.array(routePoint),
  waypoints: z.array(waypoint),
});
export type Route = z.infer<typeof route>;

/** Adds the gazetteer's places around the route, for a map with no tiles. */
export const mappedRoute = route.extend({places: z.array(waypoint)});
export type MappedRoute = z.infer<typeof mappedRoute>;

export const routeUploadAnswer = z.object({
  id,
  lengthM: z.number(),
  pointCount: z.number(),
  warnings: z.array(z.string()),
});
export type RouteUploadAnswer = z.infer<typeof routeUploadAnswer>;
