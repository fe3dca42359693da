import type {ReactNode} from 'react';
import {create} from 'zustand';

export type DialogProps = {
  title: string;
  /** Called by the Android back button, the Escape key and a press on an SOS banner. */
  onClose(): void;
  /** Prevents a press on an SOS banner from calling `onClose`. */
  hasUnsavedInput?: boolean;
  buttons: ReactNode;
  children: ReactNode;
};

/** The open dialogs by id, in order of opening. */
export const useDialogStore = create<Record<string, DialogProps>>(() => ({}));

export const setDialog = (id: string, dialog: DialogProps): void =>
  useDialogStore.setState({[id]: dialog});

export const removeDialog = (id: string): void => {
  const dialogs = {...useDialogStore.getState()};
  delete dialogs[id];
  useDialogStore.setState(dialogs, true);
};

export const useHasOpenDialog = (): boolean =>
  useDialogStore(dialogs => Object.keys(dialogs).length > 0);
