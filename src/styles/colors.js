// The staff console and the map page also load this module, so it has no imports.
export const colors = {
  background: '#F6F6F6',
  surface: '#FFFFFF',
  transparent: 'transparent',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.08)',
  black: '#000000',

  accent: '#FF9A3E',
  accentLight: '#FFB763',
  accentText: '#B05400',
  accentTint: '#FFF5ED',
  accentTintStrong: '#FEEFDD',

  text: '#2B2B2B',
  textSecondary: '#666666',
  textInverse: '#FFFFFF',

  divider: '#F0F0F0',
  border: '#E0E0E0',
  inputBorder: '#909090',
  disabled: '#F0F0F0',

  success: '#137E51',
  successTint: '#E8F4EF',
  pending: '#A3640A',
  pendingTint: '#FEF7ED',
  info: '#3C72A0',
  infoTint: '#ECF2F8',
  error: '#D1292A',
  errorTint: '#FFEBEE',
  neutral: '#666666',
  neutralTint: '#F4F4F4',
};

/** Pairs of `colors` keys for badges, notices and icon tiles. */
export const tones = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  promo: { foreground: 'text', background: 'accent' },
  success: { foreground: 'success', background: 'successTint' },
  pending: { foreground: 'pending', background: 'pendingTint' },
  info: { foreground: 'info', background: 'infoTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'neutral', background: 'neutralTint' },
  dark: { foreground: 'textInverse', background: 'text' },
};

/** The background of each pack drawing. */
export const packTints = {
  ampoules: '#FBF4E8',
  blister: '#F2EEFA',
  bottle: '#EAF5EE',
  box: '#EAF1FA',
  diapers: '#E8F6F5',
  dropper: '#E8F4F7',
  jar: '#FBEFF4',
  monitor: '#EAF1FA',
  pen: '#ECEFFA',
  tube: '#FDF2E9',
  vial: '#FAECF2',
};
