export { KeyboardScrollView as DialogScrollView } from '../layout/keyboard';
