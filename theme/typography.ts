// The typefaces and the type scale. Each weight is a family of its own, which is how Android finds it.
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  IBMPlexMono_400Regular,
};

export const font = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  mono: 'IBMPlexMono_400Regular',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const typeScale = {
  title: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  reading: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
  name: { fontFamily: font.bold, fontSize: 23, lineHeight: 28 },
  headline: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: font.bold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: font.regular, fontSize: 14.5, lineHeight: 20 },
  control: { fontFamily: font.semibold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: font.regular, fontSize: 12.5, lineHeight: 17 },
  label: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: font.semibold, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: font.bold,
    fontSize: 12.5,
    lineHeight: 17,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  raw: { fontFamily: font.mono, fontSize: 13.5, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
