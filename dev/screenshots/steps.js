// Each function returns a step: a function of the scene's context. `key` is a translation key.

export function pressControl(key, values) {
  return ({ page, t }) => {
    const name = t(key, values);

    return page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last()
      .click();
  };
}

export function fillField(key, text) {
  return ({ page, t }) =>
    page
      .getByLabel(t(key))
      .and(page.locator('input, textarea'))
      .filter({ visible: true })
      .last()
      .fill(text);
}

export function goOffline() {
  return ({ page }) =>
    page.evaluate(() =>
      window.calendulaPreview.services.network.setConnected(false),
    );
}
