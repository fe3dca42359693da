import type {ReactElement} from 'react';
import Meter from '../Meter';

type UploadProgressProps = {fileName: string; sentShare: number};

const UploadProgress = ({
  fileName,
  sentShare,
}: UploadProgressProps): ReactElement => (
  <Meter
    label={`${sentShare < 1 ? 'Sending' : 'The server is reading'} ${fileName}…`}
    value={sentShare}
    total={1}
  />
);

export default UploadProgress;
