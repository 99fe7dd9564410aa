/** Like the system, it prompts only while the status is `undetermined`. */
export function createFakePermission({
  initialStatus = 'undetermined',
  onChange,
} = {}) {
  let status = initialStatus;
  let promptResult = 'granted';

  function setPermissionStatus(nextStatus) {
    status = nextStatus;
    onChange?.(status);
  }

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (status === 'undetermined') {
        setPermissionStatus(promptResult);
      }

      return status;
    },

    setPermissionStatus,
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
  };
}
