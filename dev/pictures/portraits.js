import { chooseItem, createRandom, createSvg, drawBackdrop } from './svg.js';

const SKIN_COLORS = ['#F6D3B8', '#EDBF98', '#CF9668', '#B27A4E', '#835435'];
const HAIR_COLORS = ['#25201F', '#4A3222', '#D2A857'];
const SHIRT_COLORS = ['#3F7486', '#B5533C', '#516C61', '#D59A35', '#54568C'];

const HAIR_STYLES = {
  short: {
    front: 'M122 176C108 96 150 70 200 70s92 26 78 106c-6-24-12-40-22-52-34 8-78 8-112 0-10 12-16 28-22 52z',
  },
  swept: {
    front:
      'M122 180C100 110 130 74 168 70c30-22 84-12 96 20 26 14 24 54 14 90-6-26-14-42-26-54-30 16-72 16-106 6-12 12-18 28-24 48z',
  },
  long: {
    back: 'M106 180c0-76 40-112 94-112s94 36 94 112c0 60 22 110 4 156H102c-18-46 4-96 4-156z',
    front: 'M118 192c-6-76 30-114 82-114s88 38 82 114c-14-30-44-46-62-76-22 34-76 42-102 76z',
  },
  bob: {
    back: 'M106 180c0-76 40-112 94-112s94 36 94 112c0 40 8 72-8 94H114c-16-22-8-54-8-94z',
    front: 'M118 196c-8-80 30-118 82-118s90 38 82 118c-8-16-14-32-16-50-44 4-88 4-132 0-2 18-8 34-16 50z',
  },
};

const BEARD_PATH =
  'M124 196c2 56 34 88 76 88s74-32 76-88c-8 22-18 30-32 28-14-10-30-10-44-6-14-4-30-4-44 6-14 2-24-6-32-28z';

// The sample accounts' looks, by first name. Any other name gets a look derived from its letters.
const SAMPLE_LOOKS = {
  Marcus: {
    skin: SKIN_COLORS[4],
    hair: HAIR_COLORS[0],
    style: 'short',
    shirt: SHIRT_COLORS[3],
    hasBeard: true,
  },
  Priya: { skin: SKIN_COLORS[3], hair: HAIR_COLORS[0], style: 'long', shirt: SHIRT_COLORS[1] },
  José: {
    skin: SKIN_COLORS[2],
    hair: HAIR_COLORS[1],
    style: 'swept',
    shirt: SHIRT_COLORS[0],
    hasBeard: true,
  },
  Hana: { skin: SKIN_COLORS[1], hair: HAIR_COLORS[0], style: 'bob', shirt: SHIRT_COLORS[2] },
  Theo: { skin: SKIN_COLORS[0], hair: HAIR_COLORS[2], style: 'swept', shirt: SHIRT_COLORS[4] },
};

function getLook(name) {
  const getRandom = createRandom(name);
  return {
    skin: chooseItem(SKIN_COLORS, getRandom),
    hair: chooseItem(HAIR_COLORS.slice(0, 2), getRandom),
    style: chooseItem(Object.keys(HAIR_STYLES), getRandom),
    shirt: chooseItem(SHIRT_COLORS, getRandom),
    ...SAMPLE_LOOKS[name.split(' ')[0]],
  };
}

/** Draws the head and shoulders of the person called `name`, 400 units wide and up to 560 high. */
export function drawPerson(name) {
  const { skin, hair, style, shirt, hasBeard } = getLook(name);
  const { back = '', front } = HAIR_STYLES[style];
  const drawEye = (x) => `<ellipse cx="${x}" cy="184" rx="7" ry="8.5" fill="#2A211D"/>
    <circle cx="${x + 2.5}" cy="181" r="2.4" fill="#fff"/>
    <path d="M${x - 15} 165q15-9 30 0" fill="none" stroke="${hair}" stroke-width="5" stroke-linecap="round"/>`;
  return `<path d="${back}" fill="${hair}"/>
    <path d="M30 560l18-166c6-54 56-80 152-86 96 6 146 32 152 86l18 166z" fill="${shirt}"/>
    <path d="M156 312c6 52 82 52 88 0z" fill="#fff" opacity="0.3"/>
    <path d="M169 250v62c6 34 56 34 62 0v-62z" fill="${skin}"/>
    <path d="M169 260v24c18 14 44 14 62 0v-24z" opacity="0.14"/>
    <g fill="${skin}"><circle cx="123" cy="194" r="15"/><circle cx="277" cy="194" r="15"/>
      <path d="M124 170c0-52 30-80 76-80s76 28 76 80v22c0 52-34 84-76 84s-76-32-76-84z"/></g>
    <g fill="#E2674F" opacity="0.2"><circle cx="152" cy="212" r="14"/><circle cx="248" cy="212" r="14"/></g>
    ${hasBeard ? `<path d="${BEARD_PATH}" fill="${hair}"/>` : ''}
    ${drawEye(169)}${drawEye(231)}
    <path d="M190 208q10 9 20 0" fill="none" stroke="#000" stroke-opacity="0.25" stroke-width="4" stroke-linecap="round"/>
    <path d="M173 231q27 6 54 0c-4 30-50 30-54 0z" fill="#7C2F2B"/>
    <path d="M176 233q24 5 48 0l-3 8q-21 6-42 0z" fill="#fff"/>
    <path d="${front}" fill="${hair}"/>`;
}

function drawPhoto(name, canvas, { offsetY, zoom }) {
  const getRandom = createRandom(`${canvas.height}:${name}`);
  const tiltDegrees = (getRandom() - 0.5) * 14;
  return createSvg(
    canvas,
    `${drawBackdrop(canvas, getRandom)}
    <g transform="translate(200 ${200 + offsetY}) rotate(${tiltDegrees}) scale(${zoom + getRandom() * 0.12}) translate(-200 -200)">${drawPerson(name)}</g>`,
  );
}

export const drawPortrait = (name) =>
  drawPhoto(name, { width: 400, height: 400, scale: 1.5 }, { offsetY: 6, zoom: 1.05 });

export const drawSelfie = (name) =>
  drawPhoto(name, { width: 400, height: 520, scale: 2 }, { offsetY: 60, zoom: 1.35 });
