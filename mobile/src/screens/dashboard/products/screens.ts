export { ImportProductsScreen } from './ImportProductsScreen';
export { ProductFormScreen } from './ProductFormScreen';
export { StoreProductsScreen } from './StoreProductsScreen';
