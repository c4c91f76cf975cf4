// Petalfall's mark: a five-petaled fruit blossom whose fifth petal is falling.
// It is drawn around the origin and fits a circle of radius MARK_RADIUS.
export const MARK_RADIUS = 440;

// A notched petal with its base at the origin, pointing up.
const PETAL_PATH =
  'M0 -14C-48 -40 -112 -104 -116 -184C-119 -246 -78 -292 -38 -296C-22 -297 -8 -286 0 -270C8 -286 22 -297 38 -296C78 -292 119 -246 116 -184C112 -104 48 -40 0 -14Z';
const VEIN_PATH =
  'M0 -70V-190M-10 -76Q-36 -120 -44 -176M10 -76Q36 -120 44 -176';

const BLOSSOM_TRANSFORM = 'translate(-48 -52)';
const PETAL_ANGLES = [214, 286, 358, 70];
const FALLING_TRANSFORM = 'translate(112 128) rotate(126) scale(0.8 0.84)';
const STAMEN_COUNT = 10;

const DEFINITIONS = `
  <linearGradient id="petal" gradientUnits="userSpaceOnUse" x1="0" y1="-26" x2="0" y2="-296">
    <stop stop-color="#E2497A"/><stop offset="0.3" stop-color="#F7A6BD"/>
    <stop offset="0.68" stop-color="#FFE6EC"/><stop offset="1" stop-color="#FFFAF8"/>
  </linearGradient>
  <filter id="overlap" x="-30%" y="-30%" width="160%" height="160%">
    <feDropShadow dx="0" dy="0" stdDeviation="6" flood-color="#8A1F45" flood-opacity="0.35"/>
  </filter>
  <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%">
    <feDropShadow dx="0" dy="12" stdDeviation="12" flood-color="#0F200A" flood-opacity="0.4"/>
  </filter>`;

const drawStamens = drawStamen =>
  Array.from({ length: STAMEN_COUNT }, (_, index) => {
    const angle = PETAL_ANGLES[0] + 18 + (index * 360) / STAMEN_COUNT;
    const length = index % 2 ? 88 : 112;
    return `<g transform="rotate(${angle})">${drawStamen(length)}</g>`;
  }).join('');

const arrangeParts = (petal, center) => `
  <g transform="${BLOSSOM_TRANSFORM}">
    ${PETAL_ANGLES.map(
      angle => `<g transform="rotate(${angle})">${petal}</g>`,
    ).join('')}
    ${center}
  </g>
  <g transform="${FALLING_TRANSFORM}">${petal}</g>`;

export const drawMark = () => {
  const petal = `
    <path d="${PETAL_PATH}" fill="url(#petal)" filter="url(#overlap)"/>
    <path d="${VEIN_PATH}" fill="none" stroke="#E2497A" stroke-opacity="0.22" stroke-width="5" stroke-linecap="round"/>`;
  const stamens = drawStamens(
    length => `
      <path d="M0 0V${-length}" stroke="#B92B5C" stroke-width="6"/>
      <circle cy="${-length}" r="12.5" fill="#FFC83D" stroke="#E09A14" stroke-width="3"/>`,
  );
  const center = `${stamens}<circle r="42" fill="#B92B5C"/><circle r="25" fill="#FFC83D"/>`;
  return `<defs>${DEFINITIONS}</defs><g filter="url(#shadow)">${arrangeParts(
    petal,
    center,
  )}</g>`;
};

/** The mark as an alpha mask, for Android's themed icons. */
export const drawSilhouette = () => {
  const petal = `<path d="${PETAL_PATH}" fill="#FFF" stroke="#000" stroke-width="10"/>`;
  const center = '<circle r="76" fill="#000"/><circle r="48" fill="#FFF"/>';
  return `<mask id="mark">${arrangeParts(petal, center)}</mask>
    <circle r="${MARK_RADIUS}" fill="#FFF" mask="url(#mark)"/>`;
};
