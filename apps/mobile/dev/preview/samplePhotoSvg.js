const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 300 400">
  <rect width="300" height="400" fill="#E9DFD0"/>
  <rect x="30" y="-10" width="170" height="180" fill="#CFE6F0" stroke="#FFF" stroke-width="10"/>
  <path d="M35 165v-35q40-35 80-5t80-15v55z" fill="#A9C79B"/>
  <path d="M115 0v170M30 75h170" stroke="#FFF" stroke-width="6"/>
  <rect y="235" width="300" height="165" fill="#B9854F"/>
  <path d="M0 275h300M0 325h300M0 380h300" stroke="#A8753F" stroke-width="2"/>
  <path d="M245 205q-45-30-30-75q30 25 30 75q-12-65 12-105q18 50-12 105q10-45 45-55q-5 40-45 55" fill="#55804F"/>
  <path d="M218 200h54l-7 55h-40z" fill="#C4623F"/>
  <ellipse cx="128" cy="328" rx="82" ry="21" fill="#96652F"/>
  <ellipse cx="125" cy="320" rx="80" ry="20" fill="#F4F1EA"/>
  <path d="M172 262c35-8 32 36-10 36" fill="none" stroke="#FFF" stroke-width="9"/>
  <path d="M75 250q0 72 50 72t50-72z" fill="#FFF"/>
  <ellipse cx="125" cy="250" rx="47" ry="11" fill="#5B3620" stroke="#FFF" stroke-width="6"/>
  <path d="M110 228c-14-18 12-24 0-44M138 228c-14-18 12-24 0-44" fill="none" stroke="#FFF" stroke-width="5" stroke-linecap="round"/>
</svg>`;

/** A drawn scene that stays sharp at the size of the viewfinder. A browser can encode it as JPEG. */
export const SAMPLE_PHOTO_SVG_URI = `data:image/svg+xml;base64,${btoa(SVG)}`;
