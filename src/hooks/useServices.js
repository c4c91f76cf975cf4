import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

/** Returns the device adapters that the entry point passed to `<App>`. */
export const useDevice = () => useServices().device;
