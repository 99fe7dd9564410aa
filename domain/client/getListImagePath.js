/** Returns the path of the small copy that the server stores beside a public image. */
export function getListImagePath(fullPath) {
  return fullPath.replace(/-full\.webp$/, '-list.webp');
}
