const LATIN_KEYS = 'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~';
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwyz';
const CYRILLIC_LETTERS = 'абкдефгхижклмнопкрстуввиз';

// Applied in order. They cover Latin drug names and Russian words typed in Latin letters.
const TRANSLITERATION_RULES = [
  [/shch/g, 'щ'],
  [/sc?h/g, 'ш'],
  [/zh/g, 'ж'],
  [/kh|ch(?=[lro])/g, 'х'],
  [/ch/g, 'ч'],
  [/ph/g, 'ф'],
  [/th/g, 'т'],
  [/qu/g, 'кв'],
  [/ck/g, 'к'],
  [/x/g, 'кс'],
  [/cc\b/g, 'цц'],
  [/t[sz]|c(?=[eiy])/g, 'ц'],
  [/h(?=[eyi])/g, 'г'],
  [/[yj]a/g, 'я'],
  [/[yj]u/g, 'ю'],
  [/([aeiouy])[yj]/g, '$1й'],
  [/(in|on|ol|id|at|en)e\b/g, '$1'],
];

function replaceCharacters(text, pattern, source, target) {
  return text.replace(
    pattern,
    character => target[source.indexOf(character)] ?? character,
  );
}

/** Returns what the same keys type in the other layout: `yehjaty` gives `нурофен`. */
export function switchKeyboardLayout(text) {
  const lowerCaseText = text.toLowerCase();
  // A comma or a period before a digit is a decimal separator.
  const pattern = /[^.,]|[.,](?!\d)/g;

  return /[a-z]/.test(lowerCaseText)
    ? replaceCharacters(lowerCaseText, pattern, LATIN_KEYS, CYRILLIC_KEYS)
    : replaceCharacters(lowerCaseText, pattern, CYRILLIC_KEYS, LATIN_KEYS);
}

/** Spells the Latin words of a text in Cyrillic: `paracetamol` gives `парацетамол`. */
export function transliterateText(lowerCaseText) {
  if (!/[a-z]/.test(lowerCaseText)) {
    return lowerCaseText;
  }

  const text = TRANSLITERATION_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    lowerCaseText,
  );
  return replaceCharacters(text, /[a-z]/g, LATIN_LETTERS, CYRILLIC_LETTERS);
}
