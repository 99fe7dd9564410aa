import { describeOrderStatus } from '@calendula/domain/client/describeOrder.js';
import Badge from '../../components/Badge';

export default function StatusBadge({ status }) {
  const { tone, label } = describeOrderStatus(status);

  return <Badge tone={tone}>{label}</Badge>;
}
