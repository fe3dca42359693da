import {createPageNotifier} from '../../../../dev/page/pageNotifier';
import {createLocalPushChannel} from '../../../../dev/push/localPushChannel';
import {createBrowserPorts} from '../../../../web/browserPorts';
import {mountApp} from '../../../../web/mountApp';
import {followServerClock} from './testClock';

const clock = await followServerClock();
// The release console has no push channel. The `push` query parameter adds the local one.
const push = new URLSearchParams(location.search).has('push')
  ? createLocalPushChannel(createPageNotifier())
  : undefined;

mountApp({ports: {...createBrowserPorts(location.origin), clock, push}});
