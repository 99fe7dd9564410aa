import { getNextOrderStatus } from '@calendula/domain/orderStatus.js';
import PanelSection from './PanelSection.js';
import {
  POLLING_OPTIONS,
  useAdvanceOrderMutation,
  useGetOrdersQuery,
} from './panelApi.js';

const ACTION_LABELS = {
  assembling: 'Assemble',
  ready: 'Mark ready',
  courier: 'Dispatch',
  completed: 'Complete',
};

async function emitPushEvent(
  { notifications, socket },
  { id, number, type, status },
) {
  await notifications.requestPermission();

  for (const listener of socket.listeners('order:status')) {
    listener({ orderId: id, number, type, status, actor: 'staff' });
  }
}

export default function ActiveOrders({ services, user }) {
  const { data, error } = useGetOrdersQuery(undefined, POLLING_OPTIONS);
  const [advanceOrder, advanceResult] = useAdvanceOrderMutation();
  const orders = data?.items.filter(order => order.userId === user.id);

  return (
    <PanelSection title="Active orders" error={error ?? advanceResult.error}>
      {orders?.length === 0 && <p>Place an order to advance it here.</p>}
      {orders?.map(order => (
        <div key={order.id} className="panel-row">
          <span>
            {order.number} <small>{order.status}</small>
          </span>
          <button
            type="button"
            title="Emit a fake push event with the current status"
            onClick={() => emitPushEvent(services, order)}
          >
            Push
          </button>
          <button
            type="button"
            disabled={advanceResult.isLoading}
            onClick={() => advanceOrder(order.id)}
          >
            {ACTION_LABELS[getNextOrderStatus(order)]}
          </button>
        </div>
      ))}
    </PanelSection>
  );
}
