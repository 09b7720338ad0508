import { registerRootComponent } from 'expo';

import { handleNavigationKey } from '@/services/browser/keyboardNavigation';

import PreviewPage from './panel/PreviewPage';
import { startPhoneApp } from './startPhoneApp';

/** A narrower window, such as the page's own iframe, shows only the app. */
const MIN_PANEL_WINDOW_WIDTH = 900;

document.addEventListener('keydown', handleNavigationKey);

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) registerRootComponent(PreviewPage);
else void startPhoneApp();
