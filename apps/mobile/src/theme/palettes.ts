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
};

export type Tone = 'text' | 'quiet' | 'action' | 'onAction' | 'done' | 'danger';

export const PaletteContext = createContext(night);

export const usePalette = () => use(PaletteContext);
