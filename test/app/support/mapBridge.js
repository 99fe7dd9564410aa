import { act, screen } from '@testing-library/react-native';

/** Simulates the map page's side of the bridge: reports `ready` once the WebView is mounted. */
export async function connectMapPage({ services: { WebView } }) {
  function emitEvent(event) {
    return act(async () => WebView.emitMessage(JSON.stringify(event)));
  }

  function getLastCommand(type) {
    return WebView.getPostedMessages()
      .map(text => JSON.parse(text))
      .findLast(command => command.type === type);
  }

  await screen.findByTestId('web-view', { includeHiddenElements: true });
  await emitEvent({ type: 'ready' });

  return { emitEvent, getLastCommand };
}
