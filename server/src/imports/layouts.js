import { parseBarcodes } from './values/barcodes.js';
import { parseDegrees, parsePrice, parseQuantity } from './values/numbers.js';
import {
  createBooleanParser,
  createLineParser,
  createMultilineParser,
  parseCategoryPath,
  parseCode,
} from './values/text.js';

// A layout is `{keyFieldNames, fields}`; a file needs a column for one of the key fields.
// A field's `headers` are matched without regard to case, spaces, punctuation or a unit.

const parseLine = createLineParser(1000);
const parseLongLine = createLineParser(4000);
const parseMultiline = createMultilineParser(50_000);

const SKU_HEADERS = [
  'Артикул',
  'Арт',
  'Артикул товара',
  'Код',
  'Код товара',
  'Код номенклатуры',
  'Номенклатура.Код',
  'Номенклатура.Артикул',
];
const BARCODE_HEADERS = [
  'barcode',
  'barcodes',
  'Штрихкод',
  'Штрихкоды',
  'Штрихкод товара',
  'ШК',
  'EAN',
  'EAN-13',
  'GTIN',
];

const PRICE_FIELD = {
  name: 'price',
  headers: [
    'Цена',
    'Розничная цена',
    'Цена розничная',
    'Цена розн',
    'Цена продажи',
    'Цена с НДС',
    'Цена за упаковку',
  ],
  parse: parsePrice,
  isRequired: true,
};

function createRequiredField(name, parse, headers) {
  return { name, headers, parse, isRequired: true };
}

function createOptionalField(name, parse, headers) {
  return { name, headers, parse };
}

function createFlagField(name, emptyValue, headers) {
  return {
    name,
    headers,
    parse: createBooleanParser(),
    emptyValue,
    isDashFalse: true,
  };
}

const parseRx = createBooleanParser({
  trueWords: ['по рецепту', 'рецептурный', 'rx'],
  falseWords: ['без рецепта', 'безрецептурный', 'otc'],
});

export const PRODUCT_LAYOUT = {
  keyFieldNames: ['sku'],
  fields: [
    createRequiredField('sku', parseCode, SKU_HEADERS),
    createRequiredField('name', parseLine, [
      'Наименование',
      'Название',
      'Товар',
      'Номенклатура',
      'Наименование товара',
      'Название товара',
      'Торговое наименование',
      'Торговое название',
    ]),
    PRICE_FIELD,
    createRequiredField('rx', parseRx, [
      'Рецепт',
      'По рецепту',
      'Рецептурный',
      'Рецептурность',
      'Рецептурный отпуск',
      'Рецептурный препарат',
      'Отпуск по рецепту',
      'Условия отпуска',
    ]),
    createOptionalField('manufacturer', parseLine, [
      'Производитель',
      'Изготовитель',
      'Фирма-производитель',
    ]),
    createOptionalField('activeIngredient', parseLongLine, [
      'Действующее вещество',
      'Действующие вещества',
      'Активное вещество',
      'МНН',
    ]),
    createOptionalField('form', parseLine, [
      'Форма',
      'Форма выпуска',
      'Лекарственная форма',
      'Лек. форма',
    ]),
    createOptionalField('dosage', parseLine, ['Дозировка', 'Доза']),
    createOptionalField('packSize', parseLine, [
      'Упаковка',
      'Фасовка',
      'Размер упаковки',
      'Количество в упаковке',
      'Кол-во в упаковке',
    ]),
    createOptionalField('category', parseCategoryPath, [
      'Категория',
      'Группа',
      'Группа товаров',
      'Товарная группа',
      'Раздел',
    ]),
    createFlagField('pickupOnly', false, ['Только самовывоз']),
    createOptionalField('barcodes', parseBarcodes, BARCODE_HEADERS),
    createOptionalField('description', parseMultiline, ['Описание']),
    createOptionalField('images', parseMultiline, [
      'image',
      'Изображения',
      'Изображение',
      'Фото',
      'Картинка',
      'Картинки',
    ]),
    createFlagField('active', true, [
      'Активен',
      'Активный',
      'Активность',
      'В продаже',
    ]),
  ],
};

export const PHARMACY_LAYOUT = {
  keyFieldNames: ['code'],
  fields: [
    createRequiredField('code', parseCode, [
      'pharmacyCode',
      'Код',
      'Код аптеки',
      'Номер аптеки',
      '№ аптеки',
    ]),
    createRequiredField('name', parseLine, [
      'Наименование',
      'Название',
      'Аптека',
      'Наименование аптеки',
      'Название аптеки',
    ]),
    createRequiredField('address', parseLine, [
      'Адрес',
      'Адрес аптеки',
      'Фактический адрес',
    ]),
    createRequiredField('lat', parseDegrees, ['latitude', 'Широта']),
    createRequiredField('lng', parseDegrees, ['longitude', 'lon', 'Долгота']),
    createOptionalField('hours', parseMultiline, [
      'Часы работы',
      'Режим работы',
      'График работы',
      'Время работы',
      'График',
      'Часы',
    ]),
    createOptionalField('metro', parseLine, ['Метро', 'Станция метро']),
    createOptionalField('phone', parseMultiline, [
      'Телефон',
      'Тел',
      'Номер телефона',
      'Контактный телефон',
    ]),
    createFlagField('phoneVisible', false, [
      'Показывать телефон',
      'Телефон виден',
    ]),
    createFlagField('deliveryHub', false, [
      'Доставка',
      'Хаб',
      'Хаб доставки',
      'Пункт доставки',
      'Центр доставки',
    ]),
    createFlagField('active', true, [
      'Активна',
      'Активен',
      'Активная',
      'Активность',
      'Работает',
    ]),
  ],
};

export function createStockLayout({ isPharmacyRequired }) {
  return {
    keyFieldNames: ['sku', 'barcode'],
    fields: [
      {
        name: 'pharmacyCode',
        headers: [
          'pharmacy',
          'Аптека',
          'Код аптеки',
          'Номер аптеки',
          '№ аптеки',
          'Код склада',
        ],
        parse: parseCode,
        isRequired: isPharmacyRequired,
      },
      createOptionalField('sku', parseCode, SKU_HEADERS),
      createOptionalField('barcode', parseBarcodes, BARCODE_HEADERS),
      {
        ...createRequiredField('qty', parseQuantity, [
          'quantity',
          'Остаток',
          'Остатки',
          'Количество',
          'Кол-во',
          'Конечный остаток',
        ]),
        hasSubtotals: true,
      },
      PRICE_FIELD,
    ],
  };
}
