import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useStaffAction} from '../../api/staffQueries';
import Button from '../Button';
import Dialog from '../Dialog';
import Failure from '../Failure';
import {changedFields} from './changedFields';
import DiscardDialog from './DiscardDialog';
import {useBlockedExit} from './useBlockedExit';

type FormDialogProps<Values extends FieldValues, Output extends object> = {
  what: string;
  isNew: boolean;
  /** The API path of the thing, or of the list that a new one joins. */
  path: string;
  form: UseFormReturn<Values, unknown, Output>;
  onClose(): void;
  children: ReactNode;
};

const FormDialog = <Values extends FieldValues, Output extends object>({
  what,
  isNew,
  path,
  form,
  onClose,
  children,
}: FormDialogProps<Values, Output>): ReactElement => {
  const {isDirty, defaultValues} = useFormState({control: form.control});
  const [discarding, setDiscarding] = useState(false);
  const blockedExit = useBlockedExit(isDirty);
  const saving = useStaffAction((api, values: Output) =>
    isNew
      ? api.post(path, values)
      : api.patch(path, changedFields<object>(defaultValues, values)),
  );

  const handleSave = form.handleSubmit(values =>
    saving.mutate(values, {onSuccess: onClose}),
  );

  const handleCancel = (): void => (isDirty ? setDiscarding(true) : onClose());

  return (
    <Dialog
      title={`${isNew ? 'Add' : 'Edit'} ${what}`}
      hasUnsavedInput={isDirty}
      onClose={handleCancel}
      buttons={
        <>
          {saving.error && (
            // Beside the buttons, since the end of a long form may be out of view.
            <View style={styles.failure}>
              <Failure error={saving.error} />
            </View>
          )}
          <Button kind="secondary" label="Cancel" onPress={handleCancel} />
          <Button label="Save" busy={saving.isPending} onPress={handleSave} />
        </>
      }>
      {children}
      {discarding && (
        <DiscardDialog
          onDiscard={onClose}
          onClose={() => setDiscarding(false)}
        />
      )}
      {blockedExit && (
        <DiscardDialog
          onDiscard={blockedExit.proceed}
          onClose={blockedExit.cancel}
        />
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({failure: {width: '100%'}});

export default FormDialog;
