import PromotionScreen from './PromotionScreen';
import PromotionsScreen from './PromotionsScreen';

export default [
  { name: 'Promotions', component: PromotionsScreen },
  { name: 'Promotion', component: PromotionScreen },
];
