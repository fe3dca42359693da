import {createBrowserPorts} from './browserPorts';
import {mountApp} from './mountApp';

mountApp({ports: createBrowserPorts(location.origin)});
