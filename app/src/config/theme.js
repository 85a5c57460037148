const SHARED_COLORS = {
  danger: '#D92D20',
  onDanger: '#FFFFFF',
  aed: '#FFC83D',
  onAed: '#12231B',
  aedSoft: '#FFE29A',
  breathCard: '#CDE8FD',
  onSelected: '#12231B',
  brand: '#14553A',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D5E6DB',
  accent: '#A9DB6E',
  illustration: '#E6F2EA',
  illustrationDimming: 'rgba(10, 23, 17, 0.15)',
  switchThumb: '#FFFFFF',
  highlight: 'rgba(255, 255, 255, 0.13)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F7F4',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EFEA',
  surfaceSelected: '#FFFFFF',
  border: '#DCE5DF',
  outline: '#7F8F86',
  track: '#E9EFEA',
  text: '#12231B',
  textMuted: '#55665D',
  primary: '#14553A',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6F2EA',
  actionBar: '#14553A',
  switchTrack: '#14553A',
  dangerText: '#B42318',
  dangerSoft: '#FDECEA',
  success: '#137A45',
  warning: '#9A5200',
  warningSoft: '#FFF3CF',
  chartWarning: '#CC7A00',
  info: '#1867A6',
  infoSoft: '#E3F1FC',
  infoButton: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0A1711',
  surface: '#14271E',
  surfaceMuted: '#20382C',
  surfaceSelected: '#F2F7F3',
  border: '#294435',
  outline: '#758C7F',
  track: 'rgba(255, 255, 255, 0.12)',
  text: '#F2F7F3',
  textMuted: '#A3B8AC',
  primary: '#A9DB6E',
  onPrimary: '#0A1711',
  primarySoft: '#1C3828',
  actionBar: '#14271E',
  switchTrack: '#5FA23A',
  dangerText: '#FF8F85',
  dangerSoft: '#3D1A17',
  success: '#5BDB8E',
  warning: '#FFB224',
  // A dark amber turns brown on the green background, so the icon alone carries the colour.
  warningSoft: '#20382C',
  chartWarning: '#FFB224',
  info: '#7CC7FF',
  infoSoft: '#0F2C44',
  infoButton: '#21486A',
};

export const FONT_FAMILIES = { regular: 'Figtree-Regular', semiBold: 'Figtree-SemiBold', extraBold: 'Figtree-ExtraBold' };

export const TEXT_VARIANTS = {
  stopwatch: { fontSize: 190, lineHeight: 210, weight: 'extraBold' },
  compactStopwatch: { fontSize: 130, lineHeight: 144, weight: 'extraBold' },
  counter: { fontSize: 68, lineHeight: 76, weight: 'extraBold' },
  compactCounter: { fontSize: 52, lineHeight: 60, weight: 'extraBold' },
  display: { fontSize: 42, lineHeight: 50, weight: 'extraBold' },
  title: { fontSize: 30, lineHeight: 36, weight: 'extraBold' },
  figure: { fontSize: 26, lineHeight: 32, weight: 'extraBold' },
  heading: { fontSize: 22, lineHeight: 27, weight: 'extraBold' },
  lead: { fontSize: 20, lineHeight: 27, weight: 'regular' },
  button: { fontSize: 18, lineHeight: 23, weight: 'semiBold' },
  label: { fontSize: 17, lineHeight: 22, weight: 'semiBold' },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  secondary: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 14, lineHeight: 18, weight: 'regular' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { tile: 12, button: 16, card: 20, sheet: 28, pill: 999 };
export const SIZES = { touchTarget: 44, button: 56, maxContentWidth: 600 };
export const PRESSED_OPACITY = 0.7;

/** Centres content at a readable width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center', paddingHorizontal: SPACING.lg };

export const getCardStyle = (colors) => ({
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: RADII.card,
});
