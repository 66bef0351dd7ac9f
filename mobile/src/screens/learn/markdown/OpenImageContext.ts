import { createContext } from 'react';

export interface OpenedImage {
  uri: string;
  caption: string;
}

export const OpenImageContext = createContext<((image: OpenedImage) => void) | null>(null);
