const MIN_STEM_LENGTH = 3;
const MIN_PREFIX_LENGTH = 3;
const CASE_ENDING_PATTERN = new RegExp(
  `^(.{${MIN_STEM_LENGTH},}?)(?:[аяыи]ми|[ое]го|[ое]му|[оеаяыи]м|[аяыи]х|[оеыи]й|[ое]в|[аяь]я|[ую]ю|[оеыи]е|[аяуюеоыиьй])$`,
);

const DOSAGE_FORM_WORDS = `
  ампулы аэрозоль бальзам гель гранулы драже инъекции капли капсулы крем леденцы линимент
  мазь микстура пакетики паста пастилки пилюли порошок раствор саше свечи свечки сироп спрей
  суппозитории суспензия таблетки таблеток уколы шипучие жевательные эмульсия
`
  .trim()
  .split(/\s+/);

/** Removes a Russian case ending: `аспирином` gives `аспирин`. */
export function getStem(word) {
  return CASE_ENDING_PATTERN.exec(word)?.[1] ?? word;
}

/** Whether `word` is `dictionaryWord` in another case, or its first `minPrefixLength` letters or more. */
export function isFormOfWord(
  word,
  dictionaryWord,
  minPrefixLength = MIN_PREFIX_LENGTH,
) {
  return (
    word[0] === dictionaryWord[0] &&
    ((word.length >= minPrefixLength && dictionaryWord.startsWith(word)) ||
      getStem(word) === getStem(dictionaryWord))
  );
}

export function isDosageFormWord(word) {
  return DOSAGE_FORM_WORDS.some(formWord => isFormOfWord(word, formWord));
}

/** Removes the preposition of `в таблетках`, but not the letter of `витамин в таблетки`. */
export function removeFormPrepositions(words) {
  return words.filter((word, index) => {
    const nextWord = words[index + 1] ?? '';

    return !(
      word === 'в' &&
      /(ах|ях|е)$/.test(nextWord) &&
      isDosageFormWord(nextWord)
    );
  });
}
