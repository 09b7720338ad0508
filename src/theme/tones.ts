export type Tone = 'ok' | 'warning' | 'behind' | 'neutral' | 'info' | 'leader';

export interface ToneColors {
  solid: string;
  onSolid: string;
  tint: string;
  /** Meets WCAG AA on `tint`, and on the theme's surface and background. */
  text: string;
}

export const lightTones: Record<Tone, ToneColors> = {
  ok: { solid: '#157F3F', onSolid: '#FFFFFF', tint: '#DDF3E2', text: '#0B5A2E' },
  warning: { solid: '#F5B221', onSolid: '#241800', tint: '#FFF0C7', text: '#6B4700' },
  behind: { solid: '#C9281C', onSolid: '#FFFFFF', tint: '#FFE1DC', text: '#96190F' },
  neutral: { solid: '#66736A', onSolid: '#FFFFFF', tint: '#E9EDE9', text: '#48544C' },
  info: { solid: '#2563B0', onSolid: '#FFFFFF', tint: '#E3EDFA', text: '#173F73' },
  leader: { solid: '#FFD84D', onSolid: '#332600', tint: '#FFF5CF', text: '#664D00' },
};

export const darkTones: Record<Tone, ToneColors> = {
  ok: { solid: '#4CBF73', onSolid: '#04200F', tint: '#1B3F2A', text: '#A9E9BA' },
  warning: { ...lightTones.warning, tint: '#3F3110', text: '#FFD982' },
  behind: { solid: '#D5362A', onSolid: '#FFFFFF', tint: '#47201B', text: '#FFB9B0' },
  neutral: { ...lightTones.neutral, tint: '#2B3730', text: '#C2CDC5' },
  info: { solid: '#2F70C2', onSolid: '#FFFFFF', tint: '#182F49', text: '#B7D4F7' },
  leader: { ...lightTones.leader, tint: '#3D3410', text: '#FFE485' },
};
