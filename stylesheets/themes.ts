export type ThemeName = 'light' | 'dark' | 'night';

export interface ThemeColors {
  navigationBar: string;
  onNavigationBar: string;
  /** Inactive tab labels. */
  onNavigationBarMuted: string;
  accent: string;
  /** Text on a fill of `accent`, `success`, `warning` or `danger`. */
  onAccent: string;
  background: string;
  surface: string;
  /** Controls that sit on `surface`. */
  raisedSurface: string;
  /** Translucent fill of controls that float over a picture. */
  overlay: string;
  /** Dims the screen behind a sheet. */
  backdrop: string;
  separator: string;
  text: string;
  secondaryText: string;
  success: string;
  warning: string;
  danger: string;
}

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: {
    name: 'light',
    isDark: false,
    colors: {
      navigationBar: '#0A6EA8',
      onNavigationBar: '#FFFFFF',
      onNavigationBarMuted: '#DFEFF9',
      accent: '#0A6EA8',
      onAccent: '#FFFFFF',
      background: '#FFFFFF',
      surface: '#EEF5F9',
      raisedSurface: '#FFFFFF',
      overlay: '#FFFFFFEB',
      backdrop: '#06131C80',
      separator: '#D3E0E8',
      text: '#0C1B26',
      secondaryText: '#526573',
      success: '#17784A',
      warning: '#946000',
      danger: '#C62828',
    },
  },
  dark: {
    name: 'dark',
    isDark: true,
    colors: {
      navigationBar: '#0B2233',
      onNavigationBar: '#FFFFFF',
      onNavigationBarMuted: '#93A8B8',
      accent: '#4CC2F5',
      onAccent: '#04121C',
      background: '#070D12',
      surface: '#12202B',
      raisedSurface: '#1E3241',
      overlay: '#0A1620D1',
      backdrop: '#000000A6',
      separator: '#243745',
      text: '#EAF2F8',
      secondaryText: '#93A8B8',
      success: '#3EC46D',
      warning: '#F2B134',
      danger: '#FF6B61',
    },
  },
  // Red only, to keep night vision; shapes and labels carry state.
  night: {
    name: 'night',
    isDark: true,
    colors: {
      navigationBar: '#120303',
      onNavigationBar: '#F0533F',
      onNavigationBarMuted: '#C85A4B',
      accent: '#F0533F',
      onAccent: '#000000',
      background: '#000000',
      surface: '#1A0605',
      raisedSurface: '#1F0706',
      overlay: '#120303D9',
      backdrop: '#000000B3',
      separator: '#44130E',
      text: '#E8705F',
      secondaryText: '#C85A4B',
      success: '#E8705F',
      warning: '#F0533F',
      danger: '#F0533F',
    },
  },
};

/** `color` is `#RRGGBB`. */
export function withOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
