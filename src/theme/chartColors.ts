export const lightChartColors = {
  primary: '#2E8B4F',
  secondary: '#F5B221',
  muted: '#A6B8AB',
  track: '#E3EEE2',
  /** Five steps from on time to far over par time. */
  heat: [
    { fill: '#DCEFDC', text: '#132019' },
    { fill: '#FBEFCB', text: '#132019' },
    { fill: '#F8CF6A', text: '#132019' },
    { fill: '#EE8434', text: '#132019' },
    { fill: '#C9281C', text: '#FFFFFF' },
  ],
};

export type ChartColors = typeof lightChartColors;

export const darkChartColors: ChartColors = {
  primary: '#4CBF73',
  secondary: '#F5B221',
  muted: '#66796C',
  track: '#28372E',
  heat: [
    { fill: '#1F3829', text: '#E8F0E9' },
    { fill: '#4D4520', text: '#E8F0E9' },
    { fill: '#BD9632', text: '#0C1510' },
    { fill: '#E57F31', text: '#0C1510' },
    { fill: '#D5362A', text: '#FFFFFF' },
  ],
};
