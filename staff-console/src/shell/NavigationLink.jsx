import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import Icon from '../components/Icon';
import { formatBadgeCount } from './formatBadgeCount';

export default function NavigationLink({ section, icon, badgeCount = 0 }) {
  const { t } = useTranslation();

  return (
    <NavLink to={`/${section}`} className="navigation__item">
      <Icon path={icon} />
      {t(`navigation.${section}`)}
      {badgeCount > 0 && (
        <span className="navigation__count">
          {formatBadgeCount(badgeCount)}
        </span>
      )}
    </NavLink>
  );
}
