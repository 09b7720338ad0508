import { act, render } from '@testing-library/react-native';

import { FeedbackProvider } from '@/components/common';
import { AppThemeProvider } from '@/theme';

function Providers({ children }) {
  return (
    <AppThemeProvider>
      <FeedbackProvider>{children}</FeedbackProvider>
    </AppThemeProvider>
  );
}

/** Renders a presentational component, and waits for its portals. */
export async function renderThemed(element) {
  render(element, { wrapper: Providers });
  await act(async () => {});
}
