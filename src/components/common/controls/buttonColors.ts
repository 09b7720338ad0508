import type { AppTheme } from '@/theme';

export type ButtonVariant =
  | 'primary'
  | 'accent'
  | 'outlined'
  | 'tonal'
  | 'danger'
  | 'text'
  | 'dangerText'
  | 'onBrand'
  | 'floating';

interface ButtonColors {
  color: string;
  backgroundColor?: string;
  borderColor?: string;
  borderWidth?: number;
  boxShadow?: string;
}

export function getButtonColors(
  { colors, tones, shadows }: AppTheme,
  variant: ButtonVariant,
): ButtonColors {
  const variants: Record<ButtonVariant, ButtonColors> = {
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
    accent: { color: colors.onAccent, backgroundColor: colors.accent },
    outlined: { color: colors.primary, borderColor: colors.outline, borderWidth: 1 },
    tonal: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    danger: { color: tones.behind.onSolid, backgroundColor: tones.behind.solid },
    text: { color: colors.primary },
    dangerText: { color: colors.error },
    onBrand: { color: colors.onBrand },
    floating: { color: colors.primary, backgroundColor: colors.surface, boxShadow: shadows.raised },
  };
  return variants[variant];
}
