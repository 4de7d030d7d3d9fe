import { createRandom, createSvg, drawBackdrop } from './svg.js';

const CANVAS = { width: 400, height: 400, scale: 1.5 };

const drawBothSides = (leftSide) => `${leftSide}<g transform="translate(400 0) scale(-1 1)">${leftSide}</g>`;

const DOG = `<path d="M80 460c0-120 40-190 120-190s120 70 120 190z" fill="#B9763A"/>
  <path d="M140 460c0-100 16-160 60-160s60 60 60 160z" fill="#FFF9EF"/>
  <path d="M128 296q72 50 144 0l8 20q-80 54-160 0z" fill="#3F7486"/><circle cx="200" cy="352" r="15" fill="#E7C565"/>
  <path d="M112 170c0-60 36-92 88-92s88 32 88 92c0 76-30 130-88 130s-88-54-88-130z" fill="#D08E4B"/>
  <path d="M191 79c4 50-2 86-26 118-36 44-14 103 35 103s71-59 35-103c-24-32-30-68-26-118z" fill="#FFF9EF"/>
  <path d="M176 256q24-10 48 0c0 26-48 26-48 0z" fill="#5A2622"/><path d="M185 264h30v18c0 22-30 22-30 0z" fill="#EA7F86"/>
  ${drawBothSides(`<path d="M146 90c-56-8-90 60-88 130 2 52 58 58 66 4 6-46 0-94 22-134z" fill="#7D4823"/>
    <circle cx="159" cy="170" r="14" fill="#2A211D"/><circle cx="163" cy="165" r="4.5" fill="#fff"/>
    <path d="M146 144q12-10 26-4" fill="none" stroke="#7D4823" stroke-width="5" stroke-linecap="round"/>
    <path d="M200 234v10c-6 16-30 16-40 2" fill="#FFF9EF" stroke="#2A211D" stroke-width="4" stroke-linecap="round"/>`)}
  <path d="M176 214c0-16 48-16 48 0 0 12-14 24-24 24s-24-12-24-24z" fill="#2A211D"/>
  <ellipse cx="193" cy="210" rx="8" ry="3" fill="#fff" opacity="0.4"/>`;

const CAT = `<path d="M70 460c0-130 46-200 130-200s130 70 130 200z" fill="#E9DCC9"/>
  <path d="M130 290l14 64 16-14 14 48 26-20 26 20 14-48 16 14 14-64z" fill="#FFFCF6"/>
  ${drawBothSides(`<path d="M98 170c-10-40-8-76 2-104 34 8 62 28 80 54z" fill="#6D5647"/>
    <path d="M112 146c-4-22-4-40 0-58 18 8 32 18 44 32z" fill="#E9B2AE"/>`)}
  <path d="M200 104c66 0 104 40 110 96l16 26-16 4 8 24-22 2c-20 32-54 46-96 46s-76-14-96-46l-22-2 8-24-16-4 16-26c6-56 44-96 110-96z" fill="#F7EFE2"/>
  ${drawBothSides(`<path d="M200 132c-46-18-92 16-90 62 2 34 38 42 60 24 16-22 24-52 30-86z" fill="#917562"/>
    <ellipse cx="155" cy="192" rx="20" ry="18" fill="#7DBBE6" stroke="#3B2E27" stroke-width="3"/>
    <ellipse cx="156" cy="192" rx="9" ry="14" fill="#22252E"/><circle cx="161" cy="185" r="4.5" fill="#fff"/>
    <g fill="none" stroke="#6D5647" stroke-linecap="round"><path d="M200 240v8c-4 14-22 14-28 4" stroke-width="3.5"/>
      <path d="M150 242q-44-10-86 0M152 254q-42 0-78 20" stroke-width="2"/></g>`)}
  <path d="M186 226q14-6 28 0c0 8-8 16-14 16s-14-8-14-16z" fill="#E08E92"/>`;

/** Draws a cat for `species` 'cat', and a dog for any other. */
export function drawPet({ name, species }) {
  const getRandom = createRandom(name);
  return createSvg(
    CANVAS,
    `${drawBackdrop(CANVAS, getRandom)}<g transform="rotate(${(getRandom() - 0.5) * 18} 200 220)">${species === 'cat' ? CAT : DOG}</g>`,
  );
}
