export const fontFamilies = {
  regular: 'RobotoSlab-Regular',
  medium: 'RobotoSlab-Medium',
  bold: 'RobotoSlab-Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;
