import { drawPerson } from './portraits.js';
import { createRandom, createSvg, escapeXml } from './svg.js';

export const SPECIMEN_DATES = {
  birthDate: '1992-04-18',
  idExpiryDate: `${new Date().getFullYear() + 4}-04-18`,
};

const CANVAS = { width: 800, height: 560, scale: 1.5 };
const CARD = { width: 680, height: 428 };
const INK_COLOR = '#1F3440';
const ACCENT_COLOR = '#2F6478';

const formatCardDate = (dateKey) =>
  new Date(dateKey).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' }).toUpperCase();

function drawTable(getRandom) {
  const grainLines = Array.from(
    { length: 30 },
    () =>
      `<path d="M0 ${getRandom() * CANVAS.height}q400 ${getRandom() * 40 - 20} 800 0" stroke-width="${1 + getRandom() * 9}"/>`,
  );
  return `<rect width="800" height="560" fill="#9A7550"/><g fill="none" stroke="#5E4026" opacity="0.25">${grainLines.join('')}</g>`;
}

function drawSecurityPattern() {
  const waves = Array.from(
    { length: 26 },
    (_, index) => `<path d="M-20 ${70 + index * 15}q90-44 180 0t180 0 180 0 180 0"/>`,
  );
  return `<g fill="none" stroke="${ACCENT_COLOR}" opacity="0.13">${waves.join('')}</g>`;
}

function drawField(x, y, label, value) {
  const fontSize = Math.min(26, 600 / value.length);
  return `<text x="${x}" y="${y}" font-size="13" letter-spacing="1" fill="${ACCENT_COLOR}">${label}</text>
    <text x="${x}" y="${y + 29}" font-size="${fontSize}" font-weight="bold" fill="${INK_COLOR}">${escapeXml(value)}</text>`;
}

/** Draws a photo of the ID card of an invented state, marked as a specimen, for the person called `name`. */
export function drawSpecimenId(name) {
  const getRandom = createRandom(`id:${name}`);
  const getJitter = (range) => (getRandom() - 0.5) * range;
  const outline = `width="${CARD.width}" height="${CARD.height}" rx="24"`;
  return createSvg(
    CANVAS,
    `${drawTable(getRandom)}
    <clipPath id="card"><rect ${outline}/></clipPath>
    <clipPath id="photo"><rect x="30" y="108" width="190" height="240" rx="10"/></clipPath>
    <linearGradient id="paper" y2="1"><stop stop-color="#F7FAF3"/><stop offset="1" stop-color="#DAEAF0"/></linearGradient>
    <g transform="translate(${60 + getJitter(50)} ${66 + getJitter(50)}) rotate(${getJitter(8)} 340 214)" font-family="Helvetica, Arial, sans-serif">
      <rect x="5" y="8" ${outline} opacity="0.3"/>
      <g clip-path="url(#card)">
        <rect ${outline} fill="url(#paper)"/>${drawSecurityPattern()}
        <rect width="680" height="82" fill="${ACCENT_COLOR}"/>
        <text x="30" y="42" font-size="28" font-weight="bold" letter-spacing="2" fill="#fff">STATE OF EXAMPLE</text>
        <text x="30" y="66" font-size="15" letter-spacing="3" fill="#CFE6EE">IDENTIFICATION CARD</text>
        <circle cx="626" cy="41" r="26" fill="#E7C565"/>
        <path d="M626 22l5 13 14 1-11 9 4 14-12-8-12 8 4-14-11-9 14-1z" fill="${ACCENT_COLOR}"/>
        <g clip-path="url(#photo)"><rect x="30" y="108" width="190" height="240" fill="#C5D8E2"/>
          <g transform="translate(-15 88) scale(0.7)">${drawPerson(name)}</g></g>
        ${drawField(246, 128, 'NAME', name.toUpperCase())}
        ${drawField(246, 204, 'DATE OF BIRTH', formatCardDate(SPECIMEN_DATES.birthDate))}
        ${drawField(464, 204, 'EXPIRES', formatCardDate(SPECIMEN_DATES.idExpiryDate))}
        <text x="446" y="330" font-size="68" font-weight="bold" letter-spacing="4" text-anchor="middle" fill="#B00020" opacity="0.45" transform="rotate(-5 446 310)">SPECIMEN</text>
        <text x="340" y="396" font-size="16" letter-spacing="2" text-anchor="middle" fill="${INK_COLOR}">SAMPLE DATA · NOT A REAL DOCUMENT</text>
      </g>
    </g>`,
  );
}
