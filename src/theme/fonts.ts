/** PostScript names, which are also the file names in src/assets/fonts. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
  mono: 'JetBrainsMono-Regular',
} as const;
