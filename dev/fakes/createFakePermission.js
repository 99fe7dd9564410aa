/** Like the system, it prompts only while the status is `undetermined`. */
export function createFakePermission() {
  let status = 'undetermined';
  let promptResult = 'granted';

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (status === 'undetermined') {
        status = promptResult;
      }

      return status;
    },

    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
  };
}
