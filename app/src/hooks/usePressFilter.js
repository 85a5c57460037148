import { createContext, useContext } from 'react';

/** The result of `createPressFilter`. AppShell provides it. */
export const PressFilterContext = createContext(null);

export const usePressFilter = () => useContext(PressFilterContext);
