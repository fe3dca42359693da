import {createBrowserPorts} from '../../../../web/browserPorts';
import {mountApp} from '../../../../web/mountApp';
import {followServerClock} from './testClock';

const clock = await followServerClock();

mountApp({ports: {...createBrowserPorts(location.origin), clock}});
