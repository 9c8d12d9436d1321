const SHARED_COLORS = {
  primaryGradient: ['#F7BA53', '#F7A053'],
  primary: '#F7BA53',
  onPrimary: '#3E3E3E',
  onScrim: '#FFFFFF',
};

/** Color tokens by color scheme. Each text color has a contrast of 4.5 on each background. */
export const palettes = {
  light: {
    ...SHARED_COLORS,
    screenGradient: ['#FEDFCE', '#FFE3C3'],
    card: '#FFFFFF',
    text: '#3E3E3E',
    textSecondary: '#585858',
    accent: '#9A4A00',
    success: '#256B25',
    error: '#B3261E',
    accentSurface: '#FFF4E0',
    successSurface: '#EAF5E7',
    errorSurface: '#FFF1EF',
    border: '#8A7868',
    divider: '#EFE3D8',
    track: 'rgba(154, 74, 0, 0.14)',
    scrim: 'rgba(45, 27, 14, 0.55)',
  },
  dark: {
    ...SHARED_COLORS,
    screenGradient: ['#2D1B0E', '#3D2412'],
    card: '#2C2C2E',
    text: '#FFFFFF',
    textSecondary: 'rgba(255, 255, 255, 0.7)',
    accent: '#F7BA53',
    success: '#5DC35D',
    error: '#FF7A7A',
    accentSurface: '#43382A',
    successSurface: '#243526',
    errorSurface: '#452827',
    border: '#938A82',
    divider: '#414144',
    track: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};
