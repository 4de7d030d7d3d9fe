const PREVIEW_GRAPHEME_COUNT = 140;
const segmenter = new Intl.Segmenter();

/** Returns the start of `text` on one line, cut between graphemes so that no emoji is split. */
export function createPreview(text) {
  const line = text.replace(/\s+/g, ' ').trim();
  const firstOmitted = [...segmenter.segment(line)][PREVIEW_GRAPHEME_COUNT];
  return firstOmitted ? `${line.slice(0, firstOmitted.index)}…` : line;
}
