import {useIsFocused} from '@react-navigation/native';
import {useId, useLayoutEffect} from 'react';
import {removeDialog, setDialog} from '../stores/dialogStore';
import type {DialogProps} from '../stores/dialogStore';

/** Rendered by `DialogHost` while it is mounted and its screen is focused. */
const Dialog = (props: DialogProps): null => {
  const id = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      setDialog(id, props);
    }
  }, [id, isFocused, props]);

  // A separate effect, so that a change of `props` does not reorder the dialogs.
  useLayoutEffect(() => () => removeDialog(id), [id, isFocused]);

  return null;
};

export default Dialog;
