export type Motion = 'run' | 'stand' | 'stray';

/** The runner who carries the stand-in phone. */
export type Carrier = {atM: number; asideM: number};

export const RUNNING_MS = 3.5;
/** Reached within two points, so that trying an alert takes under a minute. */
const STRAY_M = 200;
const STRAYING_MS = 20;

export const carryOn = (
  {atM, asideM}: Carrier,
  motion: Motion,
  seconds: number,
): Carrier => {
  if (motion === 'stand') {
    return {atM, asideM};
  }
  const sidestepM = STRAYING_MS * seconds;
  return {
    atM: atM + RUNNING_MS * seconds,
    asideM:
      motion === 'stray'
        ? Math.min(STRAY_M, asideM + sidestepM)
        : Math.max(0, asideM - sidestepM),
  };
};
