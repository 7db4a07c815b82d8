import { createContext } from 'react';

/** The `planFeature` of the enclosing PlanGate. Undefined on a free screen. */
export const PlanFeatureContext = createContext(undefined);
