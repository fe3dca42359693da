import {createBrowserPorts} from '../../web/browserPorts';
import {mountApp} from '../../web/mountApp';
import {createLocalPushChannel} from '../push/localPushChannel';
import {createPageNotifier} from './pageNotifier';
import {setUpPage} from './pageSetUp';
import {beginVisit, consoleStores} from './visit';

setUpPage();
await beginVisit();
mountApp({
  ports: {
    ...createBrowserPorts(location.origin),
    ...consoleStores,
    push: createLocalPushChannel(createPageNotifier()),
  },
});
