const DEFAULT_PACK_TYPE = 'box';

// The first match wins, so specific patterns precede general ones.
const PACK_TYPE_PATTERNS = [
  ['box', /^таблетки/],
  ['pen', /шприц|картридж|^(раствор|суспензия) для подкожного/],
  ['vial', /^(лиофилизат|концентрат)|инфузий|^порошок.*(инъекций|введения)/],
  [
    'ampoules',
    /^растворитель|ампул|^(раствор|суспензия|эмульсия).*(инъекций|введения)/,
  ],
  ['blister', /^(капсулы|суппозитории|пастилки|драже)/],
  ['dropper', /^(капли|спрей|аэрозоль|масло|сыворотка)/],
  ['tube', /^(мазь|гель|крем|линимент|паста)/],
  [
    'bottle',
    /^(раствор|сироп|суспензия|эмульсия|настойка|экстракт|эликсир|жидкость|шампунь)/,
  ],
  ['jar', /^(гранулы|бальзам)/],
  ['diapers', /подгузник|пел[её]нк/],
  ['monitor', /тонометр|глюкометр|прибор/],
];

/** Returns the pack drawing that suits a dosage `form`, which may be null. */
export function getPackType(form) {
  const normalizedForm = form?.toLowerCase() ?? '';
  const match = PACK_TYPE_PATTERNS.find(([, pattern]) =>
    pattern.test(normalizedForm),
  );

  return match?.[0] ?? DEFAULT_PACK_TYPE;
}
