import {bootPhone} from './nativeSide';

test('tokens are kept apart, readable while locked, and on this phone only', async () => {
  const {ports, native} = bootPhone('ios');
  await ports.tokens.set('participant', 'p-token');
  await ports.tokens.set('staff', 's-token');
  await ports.tokens.remove('staff');

  expect(await ports.tokens.get('participant')).toBe('p-token');
  expect(await ports.tokens.get('staff')).toBeNull();
  expect(await ports.storage.getAllKeys()).toEqual([]);
  const [options] =
    native.RNKeychainManager.setGenericPasswordForOptions.mock.calls[0];
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options.accessControl).toBeUndefined();
});

test('a token left by an earlier install is erased unread', async () => {
  const {ports, native} = bootPhone('ios');
  const {items} = native.RNKeychainManager;
  items.set('app.sweepline.staff', {password: 'old'});
  expect(await ports.tokens.get('staff')).toBeNull();
  expect(items.size).toBe(0);
});

test('a failed keychain call rejects, and the token is there on the next try', async () => {
  const {ports, native} = bootPhone('ios');
  const keychain = native.RNKeychainManager;
  await ports.tokens.set('participant', 'p-token');
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Locked'),
  );
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(ports.tokens.get('participant')).rejects.toThrow('Locked');
  await expect(ports.tokens.set('staff', 's-token')).rejects.toThrow(
    'could not save',
  );
  expect(await ports.tokens.get('participant')).toBe('p-token');
});

test('storage writes several keys in one native call to a named database', async () => {
  const {ports, native} = bootPhone('ios');
  await ports.storage.setMany({chunk: '[]', nextSeq: '7'});
  await ports.storage.removeMany(['chunk']);

  expect(await ports.storage.getMany(['chunk', 'nextSeq'])).toEqual({
    chunk: null,
    nextSeq: '7',
  });
  expect(native.RNAsyncStorage.setValues.mock.calls).toEqual([
    ['sweepline', expect.any(Array)],
  ]);
});
