import type {AxiosInstance} from 'axios';
import {requiredContext} from './requiredContext';

export const [StaffApiContext, useStaffApi] =
  requiredContext<AxiosInstance>('StaffApiContext');
