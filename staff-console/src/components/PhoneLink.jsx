import { formatPhone } from '@calendula/domain/phone.js';

export default function PhoneLink({ phone }) {
  return phone ? (
    <a className="link" href={`tel:${phone}`}>
      {formatPhone(phone)}
    </a>
  ) : null;
}
