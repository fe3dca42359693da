import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export type Random = {
  between(min: number, max: number): number;
  /** Normally distributed about 0. */
  normal(deviation: number): number;
};

export const seededRandom = (seed: number): Random => {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin with nearly the same numbers.
  generator.jump();
  const next = (): number => uniformFloat64(generator);
  return {
    between: (min, max) => min + (max - min) * next(),
    normal: deviation =>
      deviation *
      Math.sqrt(-2 * Math.log(1 - next())) *
      Math.cos(2 * Math.PI * next()),
  };
};
