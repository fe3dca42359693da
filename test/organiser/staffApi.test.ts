import {createMemoryStores} from '../../dev/standIns/memoryStores';
import {createStaffApi} from '../../src/api/staffApi';
import {useStaffStore} from '../../src/stores/staffStore';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

const createApi = () =>
  createStaffApi({serverUrl: server.url, ...createMemoryStores()});

beforeEach(() => useStaffStore.setState({token: 'expired-token', ended: null}));

test('a 401 for the current token clears the session', async () => {
  await expect(createApi().get('/events')).rejects.toMatchObject({status: 401});

  expect(useStaffStore.getState()).toMatchObject({
    token: null,
    ended: 'expired',
  });
});

test('a 401 for an earlier token keeps the current session', async () => {
  // axios calls `transformRequest` after the interceptor that sets the header.
  const request = createApi().get('/events', {
    transformRequest: () => useStaffStore.setState({token: 'new-token'}),
  });

  await expect(request).rejects.toMatchObject({status: 401});

  expect(useStaffStore.getState().token).toBe('new-token');
});
