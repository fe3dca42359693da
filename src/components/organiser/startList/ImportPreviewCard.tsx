import type {ReactElement} from 'react';
import type {StaffEvent} from '../../../../core/api/events';
import type {ImportPreview} from '../../../../core/api/participants';
import {joinFacts} from '../../../live/words';
import AppText from '../../AppText';
import Card from '../../Card';
import InfoRow from '../../InfoRow';
import {courseLabel} from '../courseOptions';

type ImportPreviewCardProps = {event: StaffEvent; preview: ImportPreview};

const ImportPreviewCard = ({
  event,
  preview,
}: ImportPreviewCardProps): ReactElement => (
  <Card title="How the file was read">
    <AppText>
      <AppText variant="strong">Columns used:</AppText>{' '}
      {preview.usedColumns.join(', ')}
    </AppText>
    {preview.ignoredColumns.length > 0 && (
      <AppText>
        <AppText variant="strong">Ignored and not stored:</AppText>{' '}
        {preview.ignoredColumns.join(', ')}
      </AppText>
    )}
    {preview.firstRows.map(row => (
      <InfoRow
        key={row.bib}
        icon="user"
        text={joinFacts(row.bib, row.name, courseLabel(event, row.courseId))}
        detail={joinFacts(
          row.email,
          row.phone,
          row.emergencyContact && `In an emergency: ${row.emergencyContact}`,
        )}
      />
    ))}
  </Card>
);

export default ImportPreviewCard;
