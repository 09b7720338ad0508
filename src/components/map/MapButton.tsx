import type { ReactElement } from 'react';

import IconButton, { type IconButtonProps } from '@/components/common/IconButton';
import { useAppTheme } from '@/theme';

type MapButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;

export default function MapButton(props: MapButtonProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  return (
    <IconButton
      {...props}
      style={{ backgroundColor: colors.elevation.level4, boxShadow: shadows.card }}
    />
  );
}
