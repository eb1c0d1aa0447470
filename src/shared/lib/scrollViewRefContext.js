import { createContext } from 'react';

export const ScrollViewRefContext = createContext(null);
