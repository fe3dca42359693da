import {useIsFocused} from '@react-navigation/native';
import {startTransition, useEffect, useMemo, useState} from 'react';
import type {LatLon} from '../../core/geo';
import type {Runner} from './field';
import {useFieldStore} from './fieldStore';
import type {FieldState} from './fieldStore';

/**
 * Returns the field state. Changes render as a transition, so that React can yield to
 * input between the panels that each scan a large field. An unfocused screen does not render.
 */
export const useField = (): FieldState => {
  const isFocused = useIsFocused();
  const [, setRenderedState] = useState(useFieldStore.getState);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    // The store may have changed between the render and this effect.
    setRenderedState(useFieldStore.getState());
    return useFieldStore.subscribe((state, previousState) => {
      // The first data renders at once: each response at start-up would restart a transition.
      if (previousState.runners === null) {
        setRenderedState(state);
      } else {
        startTransition(() => setRenderedState(state));
      }
    });
  }, [isFocused]);
  // Read from the store, so that a screen that regains focus never renders an old state.
  return useFieldStore.getState();
};

export const useRunner = (
  participantId: string | undefined,
): Runner | undefined => {
  const {runnersById} = useField();
  return participantId === undefined
    ? undefined
    : runnersById.get(Number(participantId));
};

/** Copies the position out of the mutable `runner.fix`. The result changes identity when the runner moves. */
export const usePosition = (runner: Runner | undefined): LatLon | null => {
  const lat = runner?.fix?.lat;
  const lon = runner?.fix?.lon;
  return useMemo(
    () => (lat === undefined || lon === undefined ? null : {lat, lon}),
    [lat, lon],
  );
};
