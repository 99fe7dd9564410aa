import QueryState from '../../components/view/QueryState';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SkeletonCards from '../../components/view/SkeletonCards';
import CouponSection from './CouponSection';
import ExpiringBonuses from './ExpiringBonuses';
import LoyaltyCard from './LoyaltyCard';
import ProgramRulesRow from './ProgramRulesRow';
import RecentTransactions from './RecentTransactions';
import TierProgress from './TierProgress';
import useCardOverview from './useCardOverview';

export default function CardOverview() {
  const { cardQuery, couponsQuery, transactionsQuery, refreshOverview } =
    useCardOverview();

  return (
    <QueryState
      query={cardQuery}
      skeleton={<SkeletonCards heights={[204, 48, 120]} />}
    >
      {card => (
        <ScreenScrollView onRefresh={refreshOverview}>
          <LoyaltyCard card={card} />
          <ExpiringBonuses expiringBonuses={card.expiringBonuses} />
          <TierProgress paidTotalKopecks={card.paidTotalKopecks} />
          <CouponSection query={couponsQuery} />
          <RecentTransactions query={transactionsQuery} />
          <ProgramRulesRow />
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
