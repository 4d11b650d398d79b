export const PALETTE = {
  red: '#E5484D',
  orange: '#F76B15',
  yellow: '#FFC53D',
  green: '#30A46C',
  teal: '#12A594',
  sky: '#0EA5E9',
  blue: '#3E63DD',
  violet: '#8E4EC6',
  pink: '#E93D9A',
  brown: '#8D6246',
  black: '#1F2937',
  white: '#FFFFFF',
} as const;

export type PaletteColorName = keyof typeof PALETTE;
