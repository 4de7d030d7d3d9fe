// Latin letters that Unicode normalization does not decompose.
const LETTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h' };

/** Returns the `cityKey` of `text`: no case, accents, punctuation or spacing, in any script. */
export function normalizeCity(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u02b9-\u02bf]|[^\p{L}\p{N}\p{M}]/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => LETTER_FOLDS[letter])
    .normalize('NFC');
}
