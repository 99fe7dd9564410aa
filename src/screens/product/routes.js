import AnaloguesScreen from './AnaloguesScreen';
import ProductScreen from './ProductScreen';

export default [
  { name: 'Product', component: ProductScreen },
  { name: 'Analogues', component: AnaloguesScreen },
];
