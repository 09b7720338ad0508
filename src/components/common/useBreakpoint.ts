import { useWindowDimensions } from 'react-native';

type Breakpoint = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH = 768;
const EXPANDED_MIN_WIDTH = 1200;

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH) return 'expanded';
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}
