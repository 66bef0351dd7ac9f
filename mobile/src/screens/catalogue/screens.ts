export { CompareScreen } from './CompareScreen';
export { HomeScreen } from './HomeScreen';
export { ProductScreen } from './ProductScreen';
export { ProductsScreen } from './ProductsScreen';
export { SearchScreen } from './SearchScreen';
export { StoreScreen } from './StoreScreen';
export { StoresScreen } from './StoresScreen';
