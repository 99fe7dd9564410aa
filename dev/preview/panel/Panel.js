import { useSyncExternalStore } from 'react';
import { selectUser } from '../../../src/redux/slices/sessionSlice.js';
import ActiveOrders from './ActiveOrders.js';
import ChatReply from './ChatReply.js';
import MailedCodes from './MailedCodes.js';
import TestLogins from './TestLogins.js';

export default function Panel({ app: { store, services } }) {
  const { network } = services;
  const user = useSyncExternalStore(store.subscribe, () =>
    selectUser(store.getState()),
  );
  const isConnected = useSyncExternalStore(
    network.subscribe,
    network.isConnected,
  );

  return (
    <div className="panel" lang="en">
      <header className="panel-row">
        <h1>Preview tools</h1>
        <label>
          <input
            type="checkbox"
            checked={!isConnected}
            onChange={() => network.setConnected(!isConnected)}
          />
          Offline
        </label>
      </header>
      <MailedCodes />
      <TestLogins store={store} user={user} />
      {user && <ActiveOrders services={services} user={user} />}
      {user && <ChatReply user={user} />}
    </div>
  );
}
