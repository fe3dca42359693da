import {useRef, useState} from 'react';
import type {z} from 'zod';
import {create} from 'zustand';
import {useStaffStore} from '../../stores/staffStore';
import type {TextFieldProps} from '../TextField';

type Draft = {
  field: Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;
  /** Hands the text on if it keeps the rule, and otherwise shows why not. */
  submit(onValid: (text: string) => void): void;
  /** Removes the submitted text, and keeps whatever has been typed since. */
  clearSubmitted(): void;
};

const useDraftStore = create<Record<string, string>>(() => ({}));

useStaffStore.subscribe(({ended}) => {
  if (ended === 'signed_out') {
    useDraftStore.setState({}, true);
  }
});

/** A text that is still there after an alert has called its writer away. */
export const useDraft = (key: string, rule: z.ZodString): Draft => {
  const value = useDraftStore(drafts => drafts[key] ?? '');
  const [error, setError] = useState<string>();
  const submittedValue = useRef('');

  const onChangeText = (text: string): void => {
    setError(undefined);
    useDraftStore.setState({[key]: text});
  };

  return {
    field: {value, error, onChangeText},
    submit: onValid => {
      submittedValue.current = value;
      const checked = rule.safeParse(value);
      return checked.success
        ? onValid(checked.data)
        : setError(checked.error.issues[0].message);
    },
    clearSubmitted: () => {
      const currentValue = useDraftStore.getState()[key] ?? '';
      if (currentValue.startsWith(submittedValue.current)) {
        onChangeText(
          currentValue.slice(submittedValue.current.length).trimStart(),
        );
      }
    },
  };
};
