import { createContext, use } from 'react';

export const night = {
  isDark: true,
  /** The background runs from sky to ground. */
  sky: '#1A2350',
  ground: '#0F1630',
  card: '#1C2547',
  /** A card on the sky, or a control on a card. */
  raised: '#28325C',
  /** Under a round button, on a sky of any colour. */
  glass: 'rgba(160, 178, 255, 0.13)',
  line: '#303A63',
  /** Only Paper outlines its cards. */
  cardEdge: 'transparent',
  text: '#F3EADB',
  quiet: '#B5B3C9',
  action: '#F0B860',
  onAction: '#2A1C06',
  done: '#6CC79A',
  danger: '#F2A08F',
  /** Behind text and icons that stand on a picture, and behind a sheet. */
  veil: 'rgba(11, 16, 38, 0.78)',
  /** The report's bars, by what was heard. */
  chart: { chapter: '#6CC79A', dua: '#F0B860', soundscape: '#6F82CF', unsplit: '#B5B3C9' },
};

export type Palette = typeof night;

export const paper: Palette = {
  isDark: false,
  sky: '#FAF6EF',
  ground: '#FAF6EF',
  card: '#FFFFFF',
  raised: '#F1EADD',
  glass: '#F1EADD',
  line: '#E6DDCE',
  cardEdge: '#E6DDCE',
  text: '#2A2118',
  quiet: '#6B5F52',
  action: '#2A7354',
  onAction: '#FFFFFF',
  done: '#2A7354',
  danger: '#B03A2B',
  veil: 'rgba(42, 33, 24, 0.5)',
  chart: { chapter: '#2A7354', dua: '#C2811C', soundscape: '#7F92D6', unsplit: '#6B5F52' },
};

/** For eyes that have been asleep. Its text is as dark as a contrast of 4.5 allows. */
export const dim: Palette = {
  ...night,
  sky: '#070A16',
  ground: '#070A16',
  card: '#0E1328',
  glass: '#0E1328',
  text: '#B3AA9C',
  quiet: '#807F92',
  action: '#AD8548',
};

export const BLACK = '#000000';

export type Tone = 'text' | 'quiet' | 'action' | 'onAction' | 'done' | 'danger';

export const PaletteContext = createContext(night);

export const usePalette = () => use(PaletteContext);
