import { create } from "zustand";

export const useConnectionStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnectionStore.setState({ isOffline });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}
