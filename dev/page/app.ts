// The phone app's process. It runs in a frame, and the page around it is its phone.
import {createParticipantApi} from '../../src/api/participantApi';
import {createTracker} from '../../src/tasks/tracker';
import {createBrowserPorts} from '../../web/browserPorts';
import {mountApp} from '../../web/mountApp';
import {createLocalPushChannel} from '../push/localPushChannel';
import {createPageNotifier} from './pageNotifier';
import {setUpPage} from './pageSetUp';

const {ports, api, link, openLink} = window.parent.handset.launch(
  createParticipantApi(location.origin),
);

// Frames share one history, so the app's Back could otherwise turn the console's page.
history.pushState = history.replaceState;
history.go = () => {};
history.replaceState(null, '', `/${link}`);

const tracker = createTracker(ports, api);
void tracker.resume();

setUpPage();
mountApp({
  tracker,
  ports: {
    ...createBrowserPorts(location.origin),
    storage: ports.storage,
    tokens: ports.tokens,
    openLink,
    push: createLocalPushChannel(createPageNotifier()),
  },
});
