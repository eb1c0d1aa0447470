import { createContext } from 'react';

/** The value of one stepper. */
export const CoefficientContext = createContext(null);
