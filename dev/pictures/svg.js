/** Returns an SVG document of `width` by `height` units that renders at `scale` pixels a unit. */
export const createSvg = ({ width, height, scale }, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${content}</svg>`;

export const escapeXml = (text) => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Returns a generator of numbers in [0, 1) that depends only on `seedText`. */
export function createRandom(seedText) {
  let state = [...seedText].reduce(
    (hash, character) => Math.imul(hash ^ character.codePointAt(0), 16777619),
    7,
  );
  return () => {
    state = (Math.imul(state ^ (state >>> 15), 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export const chooseItem = (items, getRandom) => items[Math.floor(getRandom() * items.length)];

const BACKDROP_COLORS = [
  ['#DCEBC8', '#9DBB86'],
  ['#D7EBF3', '#8DB6C7'],
  ['#FBE8CB', '#E2B47E'],
  ['#EFDDE6', '#C39DB4'],
  ['#D5EAE0', '#88B5A2'],
];

/** Draws an out-of-focus background, different for each `getRandom` sequence. */
export function drawBackdrop({ width, height }, getRandom) {
  const [lightColor, darkColor] = chooseItem(BACKDROP_COLORS, getRandom);
  const circles = Array.from(
    { length: 26 },
    (_, index) =>
      `<circle cx="${getRandom() * width}" cy="${getRandom() * height}" r="${(0.04 + getRandom() * 0.1) * width}" fill="${index % 2 ? '#fff' : darkColor}" opacity="0.4"/>`,
  );
  return `<linearGradient id="backdrop" x2="0.4" y2="1"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></linearGradient>
    <rect width="${width}" height="${height}" fill="url(#backdrop)"/>${circles.join('')}`;
}
