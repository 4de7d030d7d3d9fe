// Arabic-Indic, Persian and Devanagari digits; in each block the low 4 bits hold the digit's value.
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const DEVANAGARI_ZERO = 0x966;

const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function convertDigit(character) {
  const codePoint = character.charCodeAt(0);
  return codePoint >= DEVANAGARI_ZERO ? codePoint - DEVANAGARI_ZERO : codePoint % 16;
}

/**
 * Returns every number that `text` can mean, with either "." or "," as the decimal separator:
 * none if it is not a non-negative number, two if it is ambiguous ("1,200" is 1.2 or 1200).
 */
export function parseDecimalCandidates(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, convertDigit)
    .replace('\u066b', '.')
    .replace(/\u066c/g, ' ')
    .trim();
  if (!/\d/.test(normalizedText)) return [];
  const ambiguous = AMBIGUOUS.exec(normalizedText);
  if (ambiguous) return [Number(`${ambiguous[1]}.${ambiguous[2]}`), Number(ambiguous[1] + ambiguous[2])];
  const ungrouped = UNGROUPED.exec(normalizedText);
  if (ungrouped) return [Number(`0${ungrouped[1]}.${ungrouped[2] ?? ''}`)];
  const grouped = GROUPED.exec(normalizedText);
  return grouped ? [Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`)] : [];
}
