import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import IconButton, { type IconButtonProps } from '@/components/common/controls/IconButton';
import { useAppTheme } from '@/theme';

interface MapButtonProps extends Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress' | 'isRepeatable'
> {
  /** Highlights a tool that is in use. */
  isActive?: boolean;
}

const ACTIVE_BORDER_WIDTH = 3;

function MapButton({ isActive = false, ...props }: MapButtonProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  return (
    <IconButton
      {...props}
      style={{
        backgroundColor: isActive ? colors.selected : colors.elevation.level4,
        borderColor: isActive ? colors.accent : colors.outline,
        borderWidth: isActive ? ACTIVE_BORDER_WIDTH : StyleSheet.hairlineWidth,
        boxShadow: shadows.card,
      }}
    />
  );
}

export default memo(MapButton);
