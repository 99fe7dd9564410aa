import { createHashRouter, replace } from 'react-router';
import Skeleton from './components/Skeleton';
import ChatPage from './pages/chat/ChatPage';
import CouponsPage from './pages/coupons/CouponsPage';
import SpecialHoursPage from './pages/hours/SpecialHoursPage';
import OrdersPage from './pages/orders/OrdersPage';
import PromotionsPage from './pages/promotions/PromotionsPage';
import AdminGuard from './shell/AdminGuard';
import App from './shell/App';
import CrashPage from './shell/CrashPage';

export const router = createHashRouter([
  {
    Component: App,
    ErrorBoundary: CrashPage,
    HydrateFallback: () => null,
    children: [
      { path: 'orders/:orderId?', Component: OrdersPage },
      { path: 'chat/:conversationId?', Component: ChatPage },
      {
        Component: AdminGuard,
        children: [
          { path: 'promotions', Component: PromotionsPage },
          { path: 'coupons', Component: CouponsPage },
          { path: 'hours', Component: SpecialHoursPage },
        ],
      },
      { path: '*', Component: Skeleton, loader: () => replace('/orders') },
    ],
  },
]);
