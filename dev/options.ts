import {readFile} from 'node:fs/promises';
import {parse, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {StartError} from '../server/startError';
import {calderCourse} from './demo/course';
import type {DemoCourse} from './demo/course';

export const DEFAULT_PORT = 4870;

export const readPort = (): number => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new StartError('Set PORT to a number from 0 to 65535.');
  }
  return port;
};

const readGpxOption = (): string | undefined => {
  try {
    return parseArgs({options: {gpx: {type: 'string'}}}).values.gpx;
  } catch {
    throw new StartError(
      'Run "npm run dev", or "npm run dev -- --gpx FILE" for a course of your own.',
    );
  }
};

export const readCourse = async (): Promise<DemoCourse> => {
  const file = readGpxOption();
  if (file === undefined) {
    return calderCourse;
  }
  // npm runs scripts in the project's root, and keeps the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const gpx = await readFile(path).catch(() => {
    throw new StartError(`${path} cannot be read, so give --gpx a GPX file.`);
  });
  const {name, base} = parse(path);
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  return {eventName: name, timeZone, fileName: base, gpx};
};
