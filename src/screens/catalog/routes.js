import CategoryScreen from './CategoryScreen';
import SearchScreen from './SearchScreen';

export default [
  { name: 'Category', component: CategoryScreen },
  { name: 'Search', component: SearchScreen },
];
