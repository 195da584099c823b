import type { TextStyle } from 'react-native';

export type ThemeName = 'dark' | 'black';

/** Appends an alpha channel to a `#rrggbb` color; `opacity` is in the range 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const WHITE = '#ffffff';
const BLACK = '#000000';
const GRAY = '#a3a3a3';
const BLUE = '#4facfe';
const GOLD = '#fbbf24';
const GREEN = '#4cd964';
const RED = '#ff453a';

const darkColors = {
  background: '#121212',
  card: '#1e1e1e',
  /** A surface on top of a card: the selected segment, toasts, skeletons. */
  raised: '#2e2e2e',
  border: '#333333',
  inputBorder: '#6b6b6b',
  track: '#454545',
  pressed: applyOpacity(WHITE, 0.06),

  text: WHITE,
  textMuted: GRAY,
  textDisabled: '#6b6b6b',

  accent: BLUE,
  accentSubtle: applyOpacity(BLUE, 0.06),
  accentTint: applyOpacity(BLUE, 0.12),
  accentSelected: applyOpacity(BLUE, 0.2),
  /** Text and icons on accent, gold, success or danger, where white fails WCAG AA. */
  onAccent: '#04121f',
  gold: GOLD,
  success: GREEN,
  danger: RED,

  scrim: applyOpacity(BLACK, 0.75),
  videoBackground: BLACK,
  videoScrim: applyOpacity(BLACK, 0.6),
  videoControl: applyOpacity(BLACK, 0.55),
  videoHighlight: applyOpacity(WHITE, 0.16),
  videoTrack: applyOpacity(WHITE, 0.3),
  onVideo: WHITE,
  onVideoMuted: applyOpacity(WHITE, 0.86),
  transparent: 'transparent',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  name: ThemeName;
  colors: Record<ColorName, string>;
}

export const themes: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: darkColors },
  black: {
    name: 'black',
    colors: {
      ...darkColors,
      background: BLACK,
      card: '#0d0d0d',
      raised: '#222222',
      border: '#262626',
      track: '#383838',
    },
  },
};

export interface Tone {
  foreground: string;
  background: string;
  border: string;
}

function createTone(hexColor: string): Tone {
  return {
    foreground: hexColor,
    background: applyOpacity(hexColor, 0.15),
    border: applyOpacity(hexColor, 0.4),
  };
}

/** A hue with its tint and border, for icon tiles, avatars, banners and outlined cards. */
export const tones = {
  accent: createTone(BLUE),
  gold: createTone(GOLD),
  success: createTone(GREEN),
  danger: createTone(RED),
  neutral: createTone(GRAY),
  violet: createTone('#c4a1ff'),
  teal: createTone('#5eead4'),
  lime: createTone('#bef264'),
  rose: createTone('#fda4af'),
  orange: createTone('#fdba74'),
};

export type ToneName = keyof typeof tones;

export const avatarToneNames = ['accent', 'violet', 'teal', 'lime', 'rose', 'orange'] as const;

/** Top-to-bottom `LinearGradient` colors that keep white text legible over bright video. */
export const gradients = {
  videoTop: [applyOpacity(BLACK, 0.68), applyOpacity(BLACK, 0.58), applyOpacity(BLACK, 0)],
  videoBottom: [applyOpacity(BLACK, 0), applyOpacity(BLACK, 0.62), applyOpacity(BLACK, 0.92)],
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: `0 8px 24px ${applyOpacity(BLACK, 0.5)}`,
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  header: 56,
  screenPadding: 16,
  gridGap: 6,
} as const;

export const motion = {
  fastMs: 150,
  normalMs: 250,
  pulseMs: 900,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeightName = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
