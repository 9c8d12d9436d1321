import sharp from 'sharp';

/** Sample situations. `svg` is drawn on a 120×160 canvas and stands for the photo. */
export const SCENES = [
  {
    descriptions: {
      en: 'Fresh coffee',
      de: 'Frischer Kaffee',
      ar: 'قهوة طازجة',
      ja: '淹れたてのコーヒー',
      hi: 'ताज़ी कॉफ़ी',
      pt: 'Café passado na hora',
    },
    answers: { categories: ['drink'], placeType: 'work', indoor: true },
    meanPleasantness: 0.8,
    svg: `<path d="M0 0h120v100H0z" fill="#e8dccb"/><path d="M0 100h120v60H0z" fill="#a9744a"/>
      <ellipse cx="58" cy="122" rx="38" ry="9" fill="#f4f1ea"/>
      <circle cx="84" cy="97" r="10" fill="none" stroke="#fff" stroke-width="5"/>
      <path d="M32 82h52v18a26 23 0 0 1-52 0z" fill="#fff"/>
      <ellipse cx="58" cy="82" rx="25" ry="6" fill="#4a2c17" stroke="#fff" stroke-width="2"/>`,
  },
  {
    descriptions: {
      en: 'Wet grass after rain',
      de: 'Nasses Gras nach dem Regen',
      ar: 'عشب مبلل بعد المطر',
      ja: '雨上がりの草',
      hi: 'बारिश के बाद गीली घास',
      pt: 'Grama molhada depois da chuva',
    },
    answers: { categories: ['nature'], placeType: 'outdoors', indoor: false },
    meanPleasantness: 0.75,
    svg: `<path d="M0 0h120v160H0z" fill="#c9e2ee"/><circle cx="94" cy="30" r="11" fill="#fff4cf"/>
      <path d="M0 104q50-22 120 2v54H0z" fill="#8dba6b"/><path d="M37 76h7v46h-7z" fill="#6b4a2f"/>
      <circle cx="40" cy="64" r="25" fill="#4c8a4d"/>
      <path d="M0 134q70-26 120-8v34H0z" fill="#6aa354"/>`,
  },
  {
    descriptions: {
      en: 'Exhaust fumes at the bus stop',
      de: 'Abgase an der Haltestelle',
      ar: 'عوادم عند موقف الحافلات',
      ja: 'バス停の排気ガス',
      hi: 'बस स्टॉप पर धुआँ',
      pt: 'Fumaça no ponto de ônibus',
    },
    answers: { categories: ['traffic', 'smoke'], placeType: 'transport', indoor: false },
    meanPleasantness: 0.2,
    svg: `<path d="M0 0h120v160H0z" fill="#d3d9de"/><path d="M0 108h120v52H0z" fill="#5b6066"/>
      <path d="M0 34h30v74H0zM38 18h36v90H38zM82 44h38v64H82z" fill="#a9b2bb"/>
      <rect x="14" y="80" width="92" height="42" rx="6" fill="#c8463a"/>
      <path d="M20 87h22v15H20zM48 87h22v15H48zM76 87h24v15H76z" fill="#dcecf4"/>
      <circle cx="36" cy="123" r="8" fill="#26282b"/><circle cx="86" cy="123" r="8" fill="#26282b"/>`,
  },
  {
    descriptions: {
      en: 'Soup with onions and garlic',
      de: 'Suppe mit Zwiebeln und Knoblauch',
      ar: 'حساء بالبصل والثوم',
      ja: '玉ねぎとにんにくのスープ',
      hi: 'प्याज़ और लहसुन का तड़का',
      pt: 'Sopa com cebola e alho',
    },
    answers: { categories: ['food'], placeType: 'home', indoor: true },
    meanPleasantness: 0.7,
    svg: `<path d="M0 0h120v160H0z" fill="#dfe9e4"/><path d="M0 112h120v48H0z" fill="#3d4145"/>
      <path d="M0 28h120M0 56h120M0 84h120M30 0v112M60 0v112M90 0v112" stroke="#fff"/>
      <rect x="28" y="82" width="64" height="42" rx="8" fill="#d9772f"/>
      <rect x="18" y="88" width="84" height="5" rx="2" fill="#b35d20"/>
      <path d="M26 82q34-20 68 0z" fill="#b35d20"/><circle cx="60" cy="69" r="4" fill="#3d4145"/>`,
  },
  {
    descriptions: {
      en: 'Laundry detergent',
      de: 'Waschmittel',
      ar: 'مسحوق غسيل',
      ja: '洗濯洗剤',
      hi: 'कपड़े धोने का पाउडर',
      pt: 'Sabão em pó',
    },
    answers: { categories: ['cleaning', 'perfume'], placeType: 'home', indoor: true },
    meanPleasantness: 0.55,
    svg: `<path d="M0 0h120v160H0z" fill="#cfd8e8"/><path d="M0 130h120v30H0z" fill="#a39a8c"/>
      <rect x="22" y="44" width="76" height="96" rx="5" fill="#fafafa"/>
      <circle cx="60" cy="100" r="23" fill="#5d86b4" stroke="#c3c8cf" stroke-width="6"/>
      <path d="M30 53h28v7H30z" fill="#c3c8cf"/><circle cx="84" cy="57" r="5" fill="#c3c8cf"/>`,
  },
];

export function renderScenePhoto({ svg }) {
  const document = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 120 160">${svg}</svg>`;
  return sharp(Buffer.from(document)).jpeg().toBuffer();
}
