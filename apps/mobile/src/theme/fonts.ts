import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { clamp } from '@/lib/numbers';

export const fontFiles = {
  Fraunces_600SemiBold,
  NotoNaskhArabic_500Medium,
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

const face = (fontFamily: string, leading: number) => (fontSize: number) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.ceil(fontSize * leading),
});

const serif = face('Fraunces_600SemiBold', 1.25);
const plain = face('Nunito_600SemiBold', 1.4);
const bold = face('Nunito_800ExtraBold', 1.36);
/** Any tighter and the vowel marks are clipped. */
export const arabicType = face('NotoNaskhArabic_500Medium', 1.9);

export const typeStyles = {
  wordmark: serif(44),
  display: serif(30),
  title: serif(25),
  heading: serif(21),
  lead: plain(19),
  body: plain(16),
  caption: plain(14),
  key: bold(28),
  button: bold(18),
  strong: bold(16),
  label: bold(15),
  tag: bold(12),
  overline: { ...bold(12), letterSpacing: 1, textTransform: 'uppercase' },
  arabic: arabicType(32),
} as const;

type Variant = keyof typeof typeStyles;

/** As on iOS and Android, headings grow less than the text under them, which may double. */
export const mostGrowth: Partial<Record<Variant, number>> = {
  wordmark: 1.2,
  display: 1.3,
  title: 1.45,
  heading: 1.6,
};

/** How far a label under a picture may grow before a long word would break. */
export const growthWithin = (width: number) => clamp(width / 96, 1.1, 2);

/** The same face and leading, for text that must fit a shape. */
export const resized = (style: ReturnType<typeof arabicType>, fontSize: number) =>
  face(style.fontFamily, style.lineHeight / style.fontSize)(fontSize);
