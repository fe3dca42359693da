import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import TextField from './TextField';
import type {TextFieldProps} from './TextField';

type FormFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FormFieldProps<Values, Output>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...text}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
};

export default FormField;
