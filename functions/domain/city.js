// Letters that Unicode normalization does not reduce to a base letter.
const LETTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

// Accents, Hebrew and Arabic vowel points, variation selectors and apostrophe-like letters.
// Other combining marks, as in Devanagari or Japanese, distinguish words.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]|[\u02b9-\u02bf]/g;

/** Returns the `cityKey` of `text`: no case, accents, punctuation or spacing, in any script. */
export function normalizeCity(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[^\p{L}\p{N}\p{M}]/gu, '')
    .replace(/./g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .normalize('NFC');
}
