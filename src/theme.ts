import type {Marker} from '../core/api/participants';

export const colors = {
  navy: '#133E87',
  white: '#FFFFFF',
  aqua: '#B1F0F7',
  row: '#EAF8FF',
  track: '#B8E0E7',
  tabBar: '#A1C6D0',
  hero: '#114D5B',
  title: '#000000',
  body: '#333333',
  muted: '#555555',
  border: '#5B7F95',
  danger: '#B22222',
  ringTrack: '#E6E6E6',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

export const gradient = [colors.white, colors.aqua] as const;

/** `ink` reads on `tint`, on white and on the gradient. `onFill` reads on `fill`. */
export type Tone = {fill: string; onFill: string; ink: string; tint: string};

export const tones = {
  good: {fill: '#3DBE7A', onFill: '#333333', ink: '#14692F', tint: '#DFF3E4'},
  quiet: {fill: '#5F6B76', onFill: '#FFFFFF', ink: '#4F5B66', tint: '#E2E6E9'},
  warn: {fill: '#FF8C00', onFill: '#333333', ink: '#8F4700', tint: '#FFEBD1'},
  danger: {fill: '#B22222', onFill: '#FFFFFF', ink: '#B22222', tint: '#FDE4E4'},
  still: {fill: '#6B3FA0', onFill: '#FFFFFF', ink: '#5A3289', tint: '#EDE4F7'},
  plain: {fill: '#FFFFFF', onFill: '#333333', ink: '#4F5B66', tint: '#FFFFFF'},
  info: {fill: '#133E87', onFill: '#FFFFFF', ink: '#133E87', tint: '#EAF8FF'},
} satisfies Record<string, Tone>;
export type ToneName = keyof typeof tones;

export const markerTones: Record<Marker, ToneName> = {
  sos: 'danger',
  stale: 'quiet',
  off_route: 'warn',
  not_moving: 'still',
  active: 'good',
  idle: 'plain',
};

/** Android finds a font by its file name and iOS by its PostScript name. These are both. */
export const fonts = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-Semibold',
  bold: 'SourceSans3-Bold',
  italic: 'SourceSans3-It',
} as const;

export const radii = {small: 5, tab: 8, card: 10, row: 15, pill: 25} as const;
export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;
export const shadow = {boxShadow: '0 2px 5px rgba(0, 0, 0, 0.14)'} as const;

export const MIN_TARGET = 44;
export const WIDE_FROM = 1000;
