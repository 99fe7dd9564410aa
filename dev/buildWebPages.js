/** Builds the pages that the app and the server embed. */
export async function buildWebPages() {
  await import('../map-page/build.js');
}
