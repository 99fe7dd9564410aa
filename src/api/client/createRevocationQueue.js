import { createTaskQueue } from '../../utils/createTaskQueue';

/** Keeps the tokens of a signed-out session in the keychain until the server has revoked them. */
export function createRevocationQueue({
  apiClient,
  tokenStore,
  tokenStorage,
  onStorageError,
}) {
  const { readPendingRevocations, writePendingRevocations } = tokenStorage;
  const enqueueTask = createTaskQueue();

  async function revokeEntry(tokens) {
    if (!(await apiClient.revokeTokens(tokens))) {
      return;
    }

    await enqueueTask(async () => {
      const entries = await readPendingRevocations();

      await writePendingRevocations(
        entries.filter(entry => entry.refreshToken !== tokens.refreshToken),
      );
    });
  }

  return {
    /** Copies the tokens synchronously, so the session may end before this resolves. */
    addCurrentSession() {
      const tokensPromise = tokenStore.getTokens();

      return enqueueTask(async () => {
        const tokens = await tokensPromise;
        const entries = await readPendingRevocations();

        if (tokens) {
          await writePendingRevocations([...entries, tokens]);
        }
      }).catch(onStorageError);
    },

    async revokePendingSessions() {
      const entries = await enqueueTask(readPendingRevocations);

      await Promise.all(entries.map(revokeEntry));
    },
  };
}
