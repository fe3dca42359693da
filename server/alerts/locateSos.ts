import type {Alert} from '../../core/api/alerts';
import {getSosLocation} from '../../core/rules/effects';
import type {Context} from '../context';

/**
 * Moves the runner's marker to the position of a stored SOS, and sets the alert's
 * distance along the route. It locks the runner row, which an upload may hold, so it
 * runs after the transaction that stores the SOS.
 */
export const locateSos = async (
  {db, tracking}: Context,
  {id, participantId, state, lat, lon, accuracyM, positionAt}: Alert,
): Promise<void> => {
  if (state === 'resolved' || lat === null || lon === null || !positionAt) {
    return;
  }
  await db.transaction().execute(async trx => {
    const fix = {lat, lon, accuracyM: accuracyM ?? undefined, positionAt};
    const marker = getSosLocation(
      await tracking.recordSosFix(trx, Number(participantId), fix),
    );
    if (!marker) {
      return;
    }
    // Matches no row if the marker shows a newer point, or the alert a newer SOS.
    await trx
      .updateTable('alerts')
      .set({progressM: marker.progressM, paceMs: marker.paceMs})
      .where('id', '=', Number(id))
      .where('lat', '=', marker.lat)
      .where('lon', '=', marker.lon)
      .where('progressM', 'is distinct from', marker.progressM)
      .execute();
  });
};
