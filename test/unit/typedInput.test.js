import * as fc from 'fast-check';
import { normalizeCity } from '../../functions/domain/city.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { userProfileSchema } from '../../functions/domain/schemas/account.js';
import { createPriceTextSchema, weightTextSchema } from '../../functions/domain/schemas/typedNumbers.js';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 500 };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'pt-BR', 'ar-EG', 'fa-IR', 'mr-IN'];

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;
const assertProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

describe('weight', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12,5 KG ', 12.5],
    ['12kg.', 12],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['.5', 0.5],
    ['12.', 12],
    ['0,035', 0.035],
    ['25 lbs', 11.34],
    ['', null],
  ])('%j is %p kg', (text, expectedKg) => {
    expect(weightTextSchema.parse(text)).toBe(expectedKg);
  });

  test.each([
    ['1,200', /1\.2 or 1200/],
    ['1.200', /1\.2 or 1200/],
    ['0', /above 0/],
    ['201', /up to 200/],
    ['-3', /in kilograms/],
    ['10-12', /in kilograms/],
    ['1e2', /in kilograms/],
    ['500 g', /in kilograms/],
    ['1,2,3', /in kilograms/],
  ])('%j is refused', (text, expectedMessage) => {
    expect(getMessage(weightTextSchema, text)).toMatch(expectedMessage);
  });

  test('every weight is read back as any locale writes it', () => {
    assertProperty(fc.integer({ min: 1, max: 20_000 }), fc.constantFrom(...LOCALES), (hundredths, locale) => {
      expect(weightTextSchema.parse((hundredths / 100).toLocaleString(locale))).toBe(hundredths / 100);
    });
  });
});

describe('price', () => {
  const dollarSchema = createPriceTextSchema('USD');

  test.each(['20', '20.00', '20,00', '$20', '$ 20', '20$', '20 usd', 'US$20.0', '20,-'])(
    '%j is 2000',
    (text) => {
      expect(dollarSchema.parse(text)).toBe(2000);
    },
  );

  test.each([
    ['', /as a number/],
    ['€20', /in USD/],
    ['20k', /in USD/],
    ['-20', /as a number/],
    ['1,200', /1\.2 or 1200/],
    ['19.9999', /2 decimal places/],
    ['0.99', /Enter a price from/],
    ['10000.01', /Enter a price from/],
    ['9'.repeat(31), /too long/],
  ])('%j is refused', (text, expectedMessage) => {
    expect(getMessage(dollarSchema, text)).toMatch(expectedMessage);
  });

  test('a zero-decimal currency takes whole, grouped amounts', () => {
    const yenSchema = createPriceTextSchema('JPY');
    expect(['1,200', '¥1200', '￥１，２００'].map((text) => yenSchema.parse(text))).toEqual([
      1200, 1200, 1200,
    ]);
    expect(getMessage(yenSchema, '1200.5')).toBe('Use a whole number.');
  });

  test('every price is read back as any locale writes it', () => {
    const prices = fc.integer({ min: LIMITS.minPriceMinor, max: LIMITS.maxPriceMinor });
    assertProperty(prices, fc.constantFrom(...LOCALES), (priceMinor, locale) => {
      const text = (priceMinor / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(dollarSchema.parse(text)).toBe(priceMinor);
    });
  });

  test('any text gives an integer or a message', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'019.,$- e\n') }),
    );
    assertProperty(texts, (text) => {
      const { data, error } = dollarSchema.safeParse(text);
      expect(Number.isInteger(data) || error.issues[0].message.endsWith('.')).toBe(true);
    });
  });
});

describe('cityKey', () => {
  test.each([
    ['São Paulo', ' sao  paulo'],
    ['St. John’s', 'st johns'],
    ['Winston-Salem', 'WINSTON SALEM'],
    ['İstanbul', 'istanbul'],
    ['Łódź', 'Lodz'],
    ['Gießen', 'GIESSEN'],
    ['Москва', 'МОСКВА'],
    ['Άγιος Νικόλαος', 'ΑΓΙΟΣΝΙΚΟΛΑΟΣ'],
    ['ﾄｳｷｮｳ', 'トウキョウ'],
    ['القَاهِرَة', 'القاهرة'],
    ['Portland ❤️', 'portland'],
  ])('%s matches %s', (left, right) => {
    expect(normalizeCity(left)).toBe(normalizeCity(right));
  });

  test('different cities in non-Latin scripts stay different', () => {
    const cities = ['東京', '大阪', 'かが', 'かか', '서울', '부산', 'पुणे', 'पणे', 'חיפה', ''];
    expect(new Set(cities.map(normalizeCity)).size).toBe(cities.length);
  });

  test('case, normalization form, spacing and punctuation never change the key', () => {
    const words = fc.array(fc.string({ unit: fc.constantFrom(...'aéñøßıσςжй東が서') }));
    assertProperty(words, fc.constantFrom('', '-', '. ', '\u00a0'), (parts, separator) => {
      const variant = parts.join(separator).toUpperCase().normalize('NFD');
      expect(normalizeCity(variant)).toBe(normalizeCity(parts.join(' ')));
    });
  });
});

test.each(['José', '李', 'محمد', 'O’Neil-Ng', '<b>Bo</b>', 'Bo 🐕'])(
  'the name %s is stored as typed',
  (displayName) => {
    expect(userProfileSchema.parse({ displayName, city: 'Oslo' }).displayName).toBe(displayName);
  },
);
