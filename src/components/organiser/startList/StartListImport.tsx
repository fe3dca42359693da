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
  const importing = useStaffAction((_, file: PickedFile) =>
    upload<ImportAnswer>(path, file),
  );
  const previewing = useMutation({
    mutationFn: async (file: PickedFile) =>
      (await upload<ImportPreview>(`${path}/preview`, file)).data,
    onMutate: () => importing.reset(),
  });
  const {variables: file, data: preview} = previewing;
  const busy = previewing.isPending || importing.isPending;
  const error = previewing.error ?? importing.error;
  const problems = refusalOf(error)?.problems;

  return (
    <Columns
      first={
        <Card title={file?.name ?? 'Choose the file'}>
          <AppText>
            A CSV file with a column for the bib and one or two for the name.
            Emergency contact, e-mail, mobile and course are read too.
          </AppText>
          {file && busy && (
            <UploadProgress fileName={file.name} sentShare={sentShare} />
          )}
          <Failure error={error} />
          {file && preview && !importing.data && (
            <Callout
              tone="info"
              title={`${numberText(preview.added)} to add, ${numberText(preview.updated)} to update`}
              detail="Nothing has changed yet. A bib that is already entered keeps its code and phone.">
              <Button
                icon="check"
                label="Import"
                busy={importing.isPending}
                onPress={() => importing.mutate(file)}
              />
            </Callout>
          )}
          {importing.data && (
            <Callout
              tone="good"
              title={`${countText(importing.data.added, 'participant')} added, ${numberText(importing.data.updated)} updated`}>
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
              onPick={previewing.mutate}
            />
          </Cluster>
        </Card>
      }
      second={
        problems?.length ? (
          <Card title="Rows to correct">
            <FirstFew items={problems} renderItem={renderProblem} />
          </Card>
        ) : (
          preview && <ImportPreviewCard event={event} preview={preview} />
        )
      }
    />
  );
};

export default StartListImport;
