import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** What the entry point handed to `createApp`. */
export const useServices = () => useContext(ServicesContext);
