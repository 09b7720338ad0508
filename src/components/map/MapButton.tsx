import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import IconButton, { type IconButtonProps } from '@/components/common/IconButton';
import { useAppTheme } from '@/theme';

type MapButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'isRepeatable'>;

function MapButton(props: MapButtonProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  return (
    <IconButton
      {...props}
      style={{
        backgroundColor: colors.elevation.level4,
        borderColor: colors.outline,
        borderWidth: StyleSheet.hairlineWidth,
        boxShadow: shadows.card,
      }}
    />
  );
}

export default memo(MapButton);
