export function createFakeSystemSettings() {
  const openedUrls = [];
  let settingsOpenCount = 0;

  return {
    async openAppSettings() {
      settingsOpenCount += 1;
    },
    async openUrl(url) {
      openedUrls.push(url);
    },

    getSettingsOpenCount: () => settingsOpenCount,
    getOpenedUrls: () => openedUrls,
  };
}
