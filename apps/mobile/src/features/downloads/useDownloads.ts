import { useApp, useStore } from '@/core/app-context';
import type { Download } from '@/domain/downloads/download';
import { sum } from '@/lib/numbers';

export const useDownloads = () => useStore(useApp().downloads.all);

export const useStorageUsed = () =>
  useStore(useApp().media.held, ({ downloads }) => sum(Object.values(downloads)));

/** In whole percents, so that not every chunk causes a render. */
export function useDownloadedFraction(downloads: Download[]): number {
  const totalBytes = sum(downloads.map(({ chapter }) => chapter.bytes)) || 1;
  return useStore(useApp().downloads.receivedBytes, (received) => {
    const held = downloads.map(({ state, chapter }) => {
      if (state === 'done') return chapter.bytes;
      return state === 'downloading' ? received : 0;
    });
    return Math.floor((100 * sum(held)) / totalBytes) / 100;
  });
}
