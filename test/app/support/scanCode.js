import { act, screen } from '@testing-library/react-native';

/** Waits for the camera view, then reports `rawText` as the camera would. */
export async function scanCode(app, rawText) {
  await screen.findByTestId('code-scanner');

  act(() => app.services.camera.scanCode(rawText));
}
