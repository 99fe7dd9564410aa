import Icon from '../../components/Icon';

export default function OrderFact({ icon, label, value, children }) {
  return (
    <div className="order-fact">
      <span className="icon-tile tone-accent">
        <Icon path={icon} />
      </span>
      <div>
        <p className="caption">{label}</p>
        <strong>{value}</strong>
        {children && <p className="secondary">{children}</p>}
      </div>
    </div>
  );
}
