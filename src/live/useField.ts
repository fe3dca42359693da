import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import type {Runner} from './field';
import {useFieldStore} from './fieldStore';
import type {FieldState} from './fieldStore';

const ignoreChanges = (): (() => void) => () => {};

/** The watched race. A screen that another covers is not redrawn until it shows again. */
export const useField = (): FieldState =>
  useSyncExternalStore(
    useIsFocused() ? useFieldStore.subscribe : ignoreChanges,
    useFieldStore.getState,
  );

export const useRunner = (
  participantId: string | undefined,
): Runner | undefined => {
  const {runnersById} = useField();
  return participantId === undefined
    ? undefined
    : runnersById.get(participantId);
};
