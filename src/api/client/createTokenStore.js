import { createTaskQueue } from '../../utils/createTaskQueue';

// iOS keeps keychain items after an uninstall, but not key-value storage. Tokens
// are trusted only while this key shows that this installation stored them.
const TOKEN_MARKER_KEY = 'hasStoredTokens';

/** Holds the session's tokens in memory, and mirrors them to the keychain. */
export function createTokenStore(
  { tokenStorage, keyValueStorage },
  onStorageError,
) {
  // Undefined until storage has been read; null for a guest.
  let tokens;
  const enqueueTask = createTaskQueue();

  // Operations run in sequence, so that a slow write cannot undo a later sign-out.
  function enqueueOperation(operation) {
    return enqueueTask(operation).catch(onStorageError);
  }

  async function readStoredTokens() {
    if ((await keyValueStorage.getItem(TOKEN_MARKER_KEY)) === null) {
      await tokenStorage.clearTokens();
      return null;
    }
    return tokenStorage.readTokens();
  }

  async function loadTokens() {
    const storedTokens = await readStoredTokens();

    if (tokens === undefined) {
      tokens = storedTokens;
    }
  }

  return {
    /** Resolves with undefined if storage cannot be read; the next call reads it again. */
    async getTokens() {
      if (tokens === undefined) {
        await enqueueOperation(loadTokens);
      }
      return tokens;
    },

    setTokens(nextTokens) {
      tokens = nextTokens;

      return enqueueOperation(async () => {
        await tokenStorage.writeTokens(nextTokens);
        await keyValueStorage.setItem(TOKEN_MARKER_KEY, 'true');
      });
    },

    clearTokens() {
      tokens = null;

      enqueueOperation(() => keyValueStorage.removeItem(TOKEN_MARKER_KEY));
      return enqueueOperation(() => tokenStorage.clearTokens());
    },

    flush: () => enqueueTask(() => {}),
  };
}
