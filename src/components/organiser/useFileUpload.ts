import type {AxiosResponse} from 'axios';
import {useState} from 'react';
import {useStaffApi} from '../../contexts/StaffApiContext';
import type {PickedFile} from '../../platform/ports';
import {PATIENTLY} from './queries';

type FileUpload = {
  /** How much of the file has left the device, from 0 to 1. */
  sentShare: number;
  upload<Answer>(
    path: string,
    file: PickedFile,
    params?: Record<string, string>,
  ): Promise<AxiosResponse<Answer>>;
};

export const useFileUpload = (): FileUpload => {
  const api = useStaffApi();
  const [sentShare, setSentShare] = useState(0);
  return {
    sentShare,
    upload: (path, file, params) => {
      setSentShare(0);
      return api.post(path, file.bytes, {
        ...PATIENTLY,
        params,
        headers: {'Content-Type': 'application/octet-stream'},
        onUploadProgress: ({progress}) => setSentShare(progress ?? 0),
      });
    },
  };
};
