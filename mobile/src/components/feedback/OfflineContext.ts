import { createContext } from 'react';

/** True while the app cannot reach its server. The app root provides it. */
export const OfflineContext = createContext(false);
