import type { ReactElement } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, useAppTheme } from '@/theme';
import { getInitials } from '@/utils';

interface AvatarProps {
  name: string;
  size?: number;
}

export default function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.onPrimaryContainer}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontFamily: fontFamilies.semiBold, fontSize: size * 0.38 }}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}
