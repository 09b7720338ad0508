import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AppThemeProvider, useReducedMotion } from '.';

it('follows the reduced-motion setting', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

  const { result } = renderHook(useReducedMotion, { wrapper: AppThemeProvider });

  await waitFor(() => expect(result.current).toBe(true));
});
