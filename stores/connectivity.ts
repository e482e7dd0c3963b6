import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));
