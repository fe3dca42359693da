import type {AppPorts} from '../platform/ports';
import {requiredContext} from './requiredContext';

export const [PortsContext, usePorts] =
  requiredContext<AppPorts>('PortsContext');
