// Schemas that turn a number as people type it into its stored value.
import * as z from 'zod';
import { parseDecimalCandidates } from '../decimalText.js';
import { LIMITS } from '../limits.js';
import { formatMoney, getFractionDigits } from '../money.js';

const MAX_TEXT_LENGTH = 30;
const KILOGRAMS_PER_POUND = 0.45359237;
const WEIGHT_PATTERN = /^(.*?)\s*(?:(?:kgs?|kilos?|kilograms?|(lbs?|pounds?))\.?)?$/is;
const PRICE_PATTERN = /^([\p{L}\p{Sc}\s]*)(.*?)(?:[.,]-)?([\p{L}\p{Sc}\s]*)$/su;

/** `parseText` returns `{ value }` or `{ message }`. */
function createTypedNumberSchema(parseText) {
  return z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, 'That number is too long.')
    .transform((text, context) => {
      const { value, message } = parseText(text.normalize('NFKC'));
      if (!message) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

const describeAmbiguity = (text, candidates) => ({
  message: `“${text}” could mean ${candidates.join(' or ')}. Type the one you mean.`,
});

function parseWeightKg(text) {
  if (text === '') return { value: null };
  const [, numberText, poundUnit] = WEIGHT_PATTERN.exec(text);
  const candidates = parseDecimalCandidates(numberText);
  if (candidates.length === 0) return { message: 'Enter the weight in kilograms, such as 12.5.' };
  if (candidates.length > 1) return describeAmbiguity(text, candidates);
  const exactKg = poundUnit ? candidates[0] * KILOGRAMS_PER_POUND : candidates[0];
  const weightKg = Number(exactKg.toFixed(exactKg < 1 ? 3 : 2));
  return weightKg > 0 && weightKg <= LIMITS.petWeightKg
    ? { value: weightKg }
    : { message: `Enter a weight above 0 and up to ${LIMITS.petWeightKg} kg.` };
}

/** "$", "US$" and "USD" all denote USD. */
function isCurrencyMark(mark, currency) {
  const symbols = [formatMoney(0, currency), (0).toLocaleString('en-US', { style: 'currency', currency })]
    .map((text) =>
      text
        .normalize('NFKC')
        .replace(/[\p{N}\p{P}\p{C}\s]/gu, '')
        .toUpperCase(),
    )
    .flatMap((symbol) => [symbol, symbol.replace(/\p{L}/gu, '')]);
  const marks = ['', currency, ...symbols, ...symbols.map((symbol) => currency.slice(0, 2) + symbol)];
  return marks.includes(mark.replace(/\s/g, '').toUpperCase());
}

function parsePriceMinor(text, currency) {
  const [, prefix, numberText, suffix] = PRICE_PATTERN.exec(text);
  const fractionDigits = getFractionDigits(currency);
  const candidates = parseDecimalCandidates(numberText);
  if (candidates.length === 0 || !isCurrencyMark(prefix, currency) || !isCurrencyMark(suffix, currency)) {
    return { message: `Enter the price as a number, in ${currency}.` };
  }
  // A currency without decimals leaves only the grouped reading of "1,200".
  if (candidates.length > 1 && fractionDigits > 0) return describeAmbiguity(text, candidates);
  const price = candidates.at(-1);
  if (Number(price.toFixed(fractionDigits)) !== price) {
    return {
      message: fractionDigits > 0 ? `Use at most ${fractionDigits} decimal places.` : 'Use a whole number.',
    };
  }
  const priceMinor = Math.round(price * 10 ** fractionDigits);
  const { minPriceMinor, maxPriceMinor } = LIMITS;
  return priceMinor >= minPriceMinor && priceMinor <= maxPriceMinor
    ? { value: priceMinor }
    : {
        message: `Enter a price from ${formatMoney(minPriceMinor, currency)} to ${formatMoney(maxPriceMinor, currency)}.`,
      };
}

/** Kilograms, or null if empty. A weight marked as pounds is converted. */
export const weightTextSchema = createTypedNumberSchema(parseWeightKg);

export const createPriceTextSchema = (currency) =>
  createTypedNumberSchema((text) => parsePriceMinor(text, currency));
