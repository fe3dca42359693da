import {
  buildPoint,
  getFailure,
  joinNewEvent,
  setUpMemoryBackend,
} from './contractSetup';

const createEvent = setUpMemoryBackend();

test.each([
  {fault: 'fail', status: 503, storedSeqs: []},
  {fault: 'refuse', status: 401, storedSeqs: []},
  {fault: 'drop_response', status: undefined, storedSeqs: [1]},
])(
  'fault $fault gives status $status and stores $storedSeqs',
  async ({fault, status, storedSeqs}) => {
    const {api, token, server, getStoredSeqs} = await joinNewEvent(createEvent);
    server.selectFault = () => fault;

    const failure = await getFailure(
      api.upload(token, {items: [buildPoint(1)]}),
    );

    expect(failure).toMatchObject({status});
    expect(await getStoredSeqs()).toEqual(storedSeqs);
  },
);

test('a pending promise from selectFault delays the request', async () => {
  const {api, token, server, getStoredSeqs} = await joinNewEvent(createEvent);
  let seqsDuringDelay;
  server.selectFault = async () => {
    seqsDuringDelay = await getStoredSeqs();
  };

  await api.upload(token, {items: [buildPoint(1)]});

  expect(seqsDuringDelay).toEqual([]);
  expect(await getStoredSeqs()).toEqual([1]);
});

test.each(['upload', 'raiseSos'])(
  '%s rejects a 200 response from a captive portal',
  async method => {
    const {api, token, server} = await joinNewEvent(createEvent);
    server.api[method] = async () => '<html>Accept the Wi-Fi terms</html>';

    await expect(api[method](token, {})).rejects.toMatchObject({
      name: 'ZodError',
    });
  },
);
