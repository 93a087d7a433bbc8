export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral' | 'teal' | 'purple';

/** Colours that are the same in every theme. */
export const brandColors = {
  white: '#FFFFFF',
  indigo: '#3337A0',
  sos: '#C81E2B',
  highlight: '#FFC247',
  heroStart: '#3D42B8',
  heroEnd: '#22256E',
  completed: '#2FA265',
  userPosition: '#1A73E8',
} as const;

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    surfaceVariant: string;
    /** A surface above `surfaceVariant`, such as the selected segment. */
    surfaceRaised: string;
    border: string;
    /** The outline of an unchecked control, which needs 3:1 against `surface`. */
    outline: string;
    text: string;
    muted: string;
    primary: string;
    onPrimary: string;
    onSos: string;
    progress: string;
    scrim: string;
  };
  tones: Record<Tone, { text: string; tint: string }>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; control: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F5F6FB',
    surface: '#FFFFFF',
    surfaceVariant: '#ECEEF6',
    surfaceRaised: '#FFFFFF',
    border: '#E1E4F0',
    outline: '#838AA8',
    text: '#141A33',
    muted: '#525A75',
    primary: brandColors.indigo,
    onPrimary: brandColors.white,
    onSos: brandColors.white,
    progress: brandColors.indigo,
    scrim: '#0E11248C',
  },
  tones: {
    info: { text: '#2B2F8C', tint: '#E7E8F8' },
    success: { text: '#14653A', tint: '#DCF5E6' },
    warning: { text: '#8A4B05', tint: '#FDF0CF' },
    danger: { text: '#A51622', tint: '#FDE4E5' },
    neutral: { text: '#444C66', tint: '#ECEEF6' },
    teal: { text: '#0E625C', tint: '#D5F4F0' },
    purple: { text: '#5B2AB0', tint: '#EEE7FC' },
  },
  shadows: {
    card: '0 4px 12px #141A330A',
    control: '0 1px 4px #141A3333',
    floating: '0 8px 20px #22256E3D',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E1124',
    surface: '#191D38',
    surfaceVariant: '#232848',
    surfaceRaised: '#3A4070',
    border: '#2B3054',
    outline: '#7B82A6',
    text: '#F1F2FA',
    muted: '#A9AFCB',
    primary: '#A9ADFF',
    onPrimary: '#12154A',
    onSos: brandColors.white,
    progress: '#A9ADFF',
    scrim: '#03040CB3',
  },
  tones: {
    info: { text: '#C3C6FF', tint: '#2A2E66' },
    success: { text: '#86E3AE', tint: '#133A28' },
    warning: { text: '#FBD07A', tint: '#43310E' },
    danger: { text: '#FFA9AE', tint: '#4C1820' },
    neutral: { text: '#C3C8DE', tint: '#262B4A' },
    teal: { text: '#83E2D8', tint: '#103B3A' },
    purple: { text: '#D0B8FF', tint: '#35245F' },
  },
  shadows: {
    card: '0 4px 12px #0000001F',
    control: '0 1px 4px #00000066',
    floating: '0 8px 20px #00000059',
  },
};

/** Applies to content on the hero gradient, in both colour schemes. */
export const heroTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    background: brandColors.heroStart,
    surface: '#484B99',
    surfaceVariant: '#50539F',
    border: '#484B99',
    text: brandColors.white,
    muted: '#D5D7FA',
    primary: brandColors.white,
    onPrimary: brandColors.heroEnd,
    progress: brandColors.highlight,
  },
  tones: {
    ...darkTheme.tones,
    info: { text: brandColors.white, tint: '#50539F' },
    neutral: { text: brandColors.white, tint: '#50539F' },
    danger: { ...darkTheme.tones.danger, text: '#FFC4C7' },
    purple: { ...darkTheme.tones.purple, text: '#DECCFF' },
  },
};
