// No web component uses react-native-gesture-handler, so the web bundle leaves it out.
export { Fragment as GestureRoot } from 'react';
