import { createContext } from 'react';

import type { ColorName } from '@/theme';

/** The colour behind the content. A field's label covers its outline with this colour. */
export const SurfaceColorContext = createContext<ColorName>('background');

/** The height that the hill footer or the home indicator covers at the bottom of the content. */
export const BottomInsetContext = createContext(0);
