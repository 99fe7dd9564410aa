import { isFormOfWord } from './wordForms.js';

const MIN_PREFIX_LENGTH = 6;

const COLLOQUIAL_NAMES = Object.entries({
  аскорбинка: 'аскорбиновая кислота',
  ацетилка: 'ацетилсалициловая кислота',
  валерьянка: 'валериан',
  валерианка: 'валериан',
  'мазь вишневского': 'линимент по вишневскому',
  гепаринка: 'гепариновая мазь',
  зеленка: 'бриллиантовый зеленый',
  ихтиолка: 'ихтиол',
  касторка: 'касторовое масло',
  магнезия: 'магния сульфат',
  марганцовка: 'калия перманганат',
  'нашатырный спирт': 'аммиак',
  нашатырь: 'аммиак',
  нашатырный: 'аммиак',
  никотинка: 'никотиновая кислота',
  оксолинка: 'оксолин',
  салицилка: 'салициловая кислота',
  синька: 'метиленовый синий',
  синтомицинка: 'синтомицин',
  тетрациклинка: 'тетрациклин мазь',
  угля: 'уголь',
  физраствор: 'натрия хлорид',
  'физ раствор': 'натрия хлорид',
  физиологический: 'натрия хлорид',
  фолиевка: 'фолиевая кислота',
  'хлористый кальций': 'кальция хлорид',
  цинковка: 'цинковая',
}).map(([name, catalogName]) => ({
  nameWords: name.split(' '),
  catalogWords: catalogName.split(' '),
}));

export const COLLOQUIAL_WORDS = COLLOQUIAL_NAMES.flatMap(
  name => name.nameWords,
);

function findLeadingName(words) {
  return COLLOQUIAL_NAMES.find(({ nameWords }) =>
    nameWords.every((nameWord, index) =>
      isFormOfWord(words[index] ?? '', nameWord, MIN_PREFIX_LENGTH),
    ),
  );
}

/** Replaces the first colloquial name with the catalog's: `марганцовка` gives `калия перманганат`. */
export function replaceColloquialName(words) {
  for (const index of words.keys()) {
    const name = findLeadingName(words.slice(index));

    if (name) {
      return [
        ...words.slice(0, index),
        ...name.catalogWords,
        ...words.slice(index + name.nameWords.length),
      ];
    }
  }
  return words;
}
