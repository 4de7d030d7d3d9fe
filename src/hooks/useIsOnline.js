import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.js';

export const useIsOnline = () => useStore(useServices().connectivity, (state) => state.isOnline);
