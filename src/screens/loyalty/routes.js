import BonusHistoryScreen from './BonusHistoryScreen';
import CardBarcodeScreen from './CardBarcodeScreen';

export default [
  { name: 'CardBarcode', component: CardBarcodeScreen },
  { name: 'BonusHistory', component: BonusHistoryScreen },
];
