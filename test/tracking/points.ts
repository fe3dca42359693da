import type {LocationPoint} from '../../core/api/points';
import type {Race} from '../support/builders';
import {ok} from '../support/testClient';

/** Consecutive seqs lie about 11 m apart. */
export const buildPoint = (
  {server}: Race,
  seq: number,
  overrides: Partial<LocationPoint> = {},
): LocationPoint => ({
  seq,
  ts: server.clock.iso(),
  lat: (450_000 + seq) / 10_000,
  lon: 6,
  accuracyM: 5,
  battery: 80,
  ...overrides,
});

export const getStoredSeqs = async (
  {organiser}: Race,
  participantId: string,
): Promise<number[]> => {
  const {items} = await ok(
    organiser.get(`/participants/${participantId}/points?limit=5000`),
  );
  return items.map((point: LocationPoint) => point.seq);
};
