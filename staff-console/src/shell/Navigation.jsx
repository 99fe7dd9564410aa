import {
  mdiAccountOutline,
  mdiCalendarClockOutline,
  mdiChatProcessingOutline,
  mdiPackageVariantClosed,
  mdiSaleOutline,
  mdiTicketPercentOutline,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../components/Icon';
import Logo from '../components/Logo';
import AccountDialog from './AccountDialog';
import NavigationLink from './NavigationLink';
import SoundToggle from './SoundToggle';

export default function Navigation({
  staffMember,
  newOrderCount,
  unansweredCount,
}) {
  const { t } = useTranslation();
  const [isAccountOpen, setIsAccountOpen] = useState(false);

  return (
    <nav className="navigation">
      <Logo />
      <NavigationLink
        section="orders"
        icon={mdiPackageVariantClosed}
        badgeCount={newOrderCount}
      />
      <NavigationLink
        section="chat"
        icon={mdiChatProcessingOutline}
        badgeCount={unansweredCount}
      />
      {staffMember.role === 'admin' && (
        <>
          <NavigationLink section="promotions" icon={mdiSaleOutline} />
          <NavigationLink section="coupons" icon={mdiTicketPercentOutline} />
          <NavigationLink section="hours" icon={mdiCalendarClockOutline} />
        </>
      )}
      <span className="grow" />
      <SoundToggle />
      <button
        type="button"
        className="navigation__item"
        onClick={() => setIsAccountOpen(true)}
      >
        <Icon path={mdiAccountOutline} />
        {t('navigation.account')}
      </button>
      {isAccountOpen && (
        <AccountDialog
          staffMember={staffMember}
          onClose={() => setIsAccountOpen(false)}
        />
      )}
    </nav>
  );
}
