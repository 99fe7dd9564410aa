export const TIME_PRESETS = [
  ['09:00'],
  ['09:00', '21:00'],
  ['09:00', '15:00', '21:00'],
  ['08:00', '12:00', '16:00', '20:00'],
];

export const DAY_COUNT_PRESETS = [7, 14, 30, 90, 365];
export const DEFAULT_DAY_COUNT = 7;
