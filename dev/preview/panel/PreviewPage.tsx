import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServicesContext } from '@/hooks/common/useServices';
import SvgMapView from '@/services/map/svg/SvgMapView';
import { AppThemeProvider, spacing, useAppFonts, useAppTheme } from '@/theme';

import type { PreviewPhone } from '../previewPhone';
import ControlPanel from './ControlPanel';

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;

function PreviewLayout(): ReactElement {
  const { colors, shadows, dark } = useAppTheme();
  const areFontsLoaded = useAppFonts();
  const [phone, setPhone] = useState<PreviewPhone | null>(null);
  useEffect(() => {
    window.onPreviewPhoneStart = setPhone;
  }, []);

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.phone,
          {
            borderColor: dark ? colors.outlineVariant : colors.onSurface,
            boxShadow: shadows.raised,
          },
        ]}
      >
        <iframe
          title="Fairpace on a phone"
          src={window.location.href}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View style={styles.panel}>
        {phone && areFontsLoaded && (
          // The iframe's components belong to its own copy of React.
          <ServicesContext value={{ ...phone.services, MapView: SvgMapView }}>
            <ControlPanel phone={phone} />
          </ServicesContext>
        )}
      </View>
    </View>
  );
}

/** The app in an iframe, so that its window has a phone's size, beside the controls. */
export default function PreviewPage(): ReactElement {
  return (
    <AppThemeProvider>
      <PreviewLayout />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xxxl,
    padding: spacing.lg,
  },
  phone: {
    width: SCREEN_SIZE.width + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: SCREEN_SIZE.height + 2 * BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderRadius: 40,
    overflow: 'hidden',
  },
  panel: {
    flex: 1,
    maxWidth: 720,
    height: '100%',
    maxHeight: SCREEN_SIZE.height + 2 * BEZEL_WIDTH,
  },
});
