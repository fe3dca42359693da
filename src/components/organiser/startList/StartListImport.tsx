import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {RowProblem} from '../../../../core/api/common';
import type {StaffEvent} from '../../../../core/api/events';
import type {
  ImportAnswer,
  ImportPreview,
} from '../../../../core/api/participants';
import {countText, numberText} from '../../../../core/format';
import {refusalOf} from '../../../api/client';
import {useStaffAction} from '../../../api/staffQueries';
import type {PickedFile} from '../../../platform/ports';
import {colors} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Callout from '../../Callout';
import Card from '../../Card';
import Cluster from '../../Cluster';
import Failure from '../../Failure';
import InfoRow from '../../InfoRow';
import Columns from '../Columns';
import FileButton from '../FileButton';
import FirstFew from '../FirstFew';
import UploadProgress from '../UploadProgress';
import {useFileUpload} from '../useFileUpload';
import ExampleFileCard from './ExampleFileCard';
import ImportPreviewCard from './ImportPreviewCard';

type StartListImportProps = {event: StaffEvent};

const renderProblem = (
  {row, message}: RowProblem,
  index: number,
): ReactElement => (
  <InfoRow
    key={index}
    icon="exclamation-circle"
    iconColor={colors.danger}
    text={`Row ${row}`}
    detail={message}
  />
);

const StartListImport = ({event}: StartListImportProps): ReactElement => {
  const navigation = useNavigation();
  const path = `/events/${event.id}/participants/import`;
  const {upload, sentShare} = useFileUpload();
  const importMutation = useStaffAction((_, file: PickedFile) =>
    upload<ImportAnswer>(path, file),
  );
  const previewMutation = useMutation({
    mutationFn: async (file: PickedFile) =>
      (await upload<ImportPreview>(`${path}/preview`, file)).data,
    onMutate: () => importMutation.reset(),
  });
  const {variables: file, data: preview} = previewMutation;
  const busy = previewMutation.isPending || importMutation.isPending;
  const error = previewMutation.error ?? importMutation.error;
  const problems = refusalOf(error)?.problems ?? [];

  return (
    <Columns
      first={
        <Card title={file?.name ?? 'Choose the file'}>
          {!file && (
            <AppText>
              Export the start list from your entry system or spreadsheet as
              CSV. You see a preview before anything changes.
            </AppText>
          )}
          {file && busy && (
            <UploadProgress fileName={file.name} sentShare={sentShare} />
          )}
          {problems.length > 0 ? (
            <Callout
              tone="danger"
              title="Nothing was imported"
              detail="Correct the listed rows in the file, then choose it again."
            />
          ) : (
            <Failure error={error} />
          )}
          {file && preview && !importMutation.data && (
            <Callout
              tone="info"
              title={`${numberText(preview.added)} to add, ${numberText(preview.updated)} to update`}
              detail="Nothing has changed yet. A bib that is already entered keeps its code and phone.">
              <Button
                icon="check"
                label="Import"
                busy={importMutation.isPending}
                onPress={() => importMutation.mutate(file)}
              />
            </Callout>
          )}
          {importMutation.data && (
            <Callout
              tone="good"
              title={`${countText(importMutation.data.added, 'participant')} added, ${numberText(importMutation.data.updated)} updated`}>
              <Button
                label="Go on to codes"
                onPress={() =>
                  navigation.dispatch(
                    StackActions.popTo('Codes', {id: event.id}),
                  )
                }
              />
            </Callout>
          )}
          <Cluster>
            <FileButton
              kind={preview ? 'secondary' : 'primary'}
              label={file ? 'Choose another file' : 'Choose CSV file'}
              disabled={busy}
              onPick={previewMutation.mutate}
            />
          </Cluster>
        </Card>
      }
      second={
        <>
          {problems.length > 0 && (
            <Card title="Rows to correct">
              <FirstFew items={problems} renderItem={renderProblem} />
            </Card>
          )}
          {preview ? (
            <ImportPreviewCard event={event} preview={preview} />
          ) : (
            <ExampleFileCard />
          )}
        </>
      }
    />
  );
};

export default StartListImport;
