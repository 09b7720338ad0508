import { act, renderHook } from '@testing-library/react-native';

import { usePageRotation } from './usePageRotation';

function advanceOnePage() {
  act(() => jest.advanceTimersByTime(12_000));
}

describe('usePageRotation', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows each page in turn, and then the first again', () => {
    const { result } = renderHook(() => usePageRotation(3));

    const pageIndexes = Array.from({ length: 4 }, () => {
      advanceOnePage();
      return result.current.pageIndex;
    });

    expect(pageIndexes).toEqual([1, 2, 0, 1]);
  });

  it('stays on a page while paused', () => {
    const { result } = renderHook(() => usePageRotation(3));
    act(() => result.current.togglePause());

    advanceOnePage();

    expect(result.current.pageIndex).toBe(0);
  });

  it('returns to the first page when the current one no longer exists', () => {
    const { result, rerender } = renderHook(usePageRotation, { initialProps: 2 });
    advanceOnePage();

    rerender(1);

    expect(result.current.pageIndex).toBe(0);
  });
});
