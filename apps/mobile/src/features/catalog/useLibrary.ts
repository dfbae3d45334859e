import { useApp, useStore } from '@/core/app-context';

export const useLibrary = () => useStore(useApp().library);

export const useIsOnline = () => useStore(useApp().catalog.online);
