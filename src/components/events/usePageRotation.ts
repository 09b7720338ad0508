import { MS_PER_SECOND } from '@fairpace/domain';
import { useEffect, useState } from 'react';

export interface PageRotation {
  pageIndex: number;
  pageCount: number;
  isPaused: boolean;
  togglePause: () => void;
  showNextPage: () => void;
}

const PAGE_DURATION_MS = 12 * MS_PER_SECOND;

export function usePageRotation(pageCount: number): PageRotation {
  const [storedIndex, setStoredIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  // `pageCount` can fall to `storedIndex` or below when rows are removed or the window grows.
  const pageIndex = storedIndex < pageCount ? storedIndex : 0;
  const nextIndex = pageIndex + 1 < pageCount ? pageIndex + 1 : 0;

  useEffect(() => {
    if (isPaused || nextIndex === pageIndex) return;
    const timer = setTimeout(() => setStoredIndex(nextIndex), PAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPaused, nextIndex, pageIndex]);

  return {
    pageIndex,
    pageCount,
    isPaused,
    togglePause: () => setIsPaused(!isPaused),
    showNextPage: () => setStoredIndex(nextIndex),
  };
}
