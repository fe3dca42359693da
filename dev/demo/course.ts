import type {Waypoint} from '../../core/api/routes';
import {metresBetween, shifted} from '../../core/geo';
import type {CoursePoint} from '../../core/route/buildRoute';
import {toGpx} from '../simulation/gpx';
import {seededRandom} from '../simulation/random';
import type {Random} from '../simulation/random';

type Spot = Required<CoursePoint> & {name?: string};

/** A loop from Hebden Bridge, West Yorkshire. The places are real; the paths between them are drawn. */
const SPOTS: Spot[] = [
  {lat: 53.7392, lon: -2.0105, ele: 102},
  {lat: 53.749, lon: -2.022, ele: 275},
  {lat: 53.7575, lon: -2.0215, ele: 150},
  {lat: 53.765, lon: -2.0425, ele: 185, name: 'Gibson Mill'},
  {lat: 53.757, lon: -2.052, ele: 335},
  {lat: 53.75, lon: -2.059, ele: 270},
  {lat: 53.7455, lon: -2.075, ele: 370},
  {lat: 53.737, lon: -2.1035, ele: 435, name: 'Bride Stones'},
  {lat: 53.726, lon: -2.096, ele: 330},
  {lat: 53.7155, lon: -2.0895, ele: 125},
  {lat: 53.7065, lon: -2.083, ele: 235},
  {lat: 53.7075, lon: -2.068, ele: 200, name: 'Lumbutts'},
  {lat: 53.7045, lon: -2.048, ele: 375},
  {lat: 53.7141, lon: -2.0424, ele: 400, name: 'Stoodley Pike'},
  {lat: 53.7045, lon: -2.024, ele: 295},
  {lat: 53.7055, lon: -2.002, ele: 170, name: 'Cragg Vale'},
  {lat: 53.719, lon: -2.008, ele: 320},
  {lat: 53.729, lon: -1.9875, ele: 95},
  {lat: 53.7392, lon: -2.0105, ele: 102},
];

const STEP_M = 40;
const BEND = 0.09;
const ROLL = 0.012;

/** Halves the way again and again, nudging each middle, so that it winds like a footpath. */
const pathTo = (from: Spot, to: Spot, random: Random): Spot[] => {
  const apartM = metresBetween(from, to);
  if (apartM < STEP_M) {
    return [to];
  }
  const middle = {
    ...shifted(
      {lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2},
      random.normal(BEND * apartM),
      random.normal(BEND * apartM),
    ),
    ele: Math.round((from.ele + to.ele) / 2 + random.normal(ROLL * apartM)),
  };
  return [...pathTo(from, middle, random), ...pathTo(middle, to, random)];
};

const drawCourse = (): CoursePoint[] => {
  const random = seededRandom(7);
  return SPOTS.flatMap((spot, i) =>
    i === 0 ? [spot] : pathTo(SPOTS[i - 1], spot, random),
  );
};

const waypoints: Waypoint[] = SPOTS.flatMap(({name, lat, lon}) =>
  name ? [{name, lat, lon}] : [],
);

export type DemoCourse = {
  eventName: string;
  timeZone: string;
  fileName: string;
  gpx: Buffer;
};

export const calderPoints: CoursePoint[] = drawCourse();

export const calderCourse: DemoCourse = {
  eventName: 'Calder Skyline',
  timeZone: 'Europe/London',
  fileName: 'calder-skyline.gpx',
  gpx: Buffer.from(toGpx([calderPoints], waypoints)),
};
