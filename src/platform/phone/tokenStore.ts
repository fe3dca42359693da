import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import type {TokenName, TokenStore} from '../trackerPorts';

const entryFor = (name: TokenName): Keychain.BaseOptions => ({
  service: `app.sweepline.${name}`,
});

/**
 * iOS keeps keychain items after an uninstall. `ownTokens` goes with the app, so a token that it
 * does not list was left by an earlier install.
 */
export const createTokenStore = (
  keychain: typeof Keychain,
  ownTokens: Pick<AsyncStorage, 'getItem' | 'setItem'>,
): TokenStore => {
  const remove = async (name: TokenName): Promise<void> => {
    await keychain.resetGenericPassword(entryFor(name));
  };
  return {
    remove,
    async get(name) {
      if ((await ownTokens.getItem(name)) === null) {
        await remove(name);
        return null;
      }
      const entry = await keychain.getGenericPassword(entryFor(name));
      return entry ? entry.password : null;
    },
    async set(name, token) {
      await ownTokens.setItem(name, 'own');
      const saved = await keychain.setGenericPassword(name, token, {
        ...entryFor(name),
        // Anything stricter cannot be read while the phone is locked in a pocket.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('This phone could not save the session. Try again.');
      }
    },
  };
};
