const TONE_ICONS = {
  success: 'check-circle-outline',
  pending: 'alert-outline',
  error: 'alert-circle-outline',
};

export function getToneIcon(tone) {
  return TONE_ICONS[tone] ?? 'information-outline';
}
