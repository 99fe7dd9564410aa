/** `code` is PERMISSION_DENIED, UNAVAILABLE, TIMEOUT or FAILED. */
export class DeviceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}
