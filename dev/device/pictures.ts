/** Returns the data URI of a lit picture of the SVG elements in `content`. */
function drawPicture(wallColor: string, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280" viewBox="0 0 300 400">
    <radialGradient id="light" cx=".4" cy=".35" r=".8">
      <stop stop-color="#fff" stop-opacity=".22"/><stop offset="1" stop-opacity=".22"/>
    </radialGradient>
    <rect width="300" height="400" fill="${wallColor}"/>
    ${content}
    <rect width="300" height="400" fill="url(#light)"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function drawProduct(wallColor: string, tableColor: string, product: string): string {
  const table = `<filter id="blur"><feGaussianBlur stdDeviation="4"/></filter>
    <rect y="215" width="300" height="185" fill="${tableColor}"/>
    <path d="M0 215h300M0 250h300M0 296h300M0 354h300" stroke="#000" stroke-opacity=".08"/>
    <ellipse cx="154" cy="262" rx="82" ry="16" opacity=".3" filter="url(#blur)"/>`;
  return drawPicture(wallColor, table + product);
}

const PARCEL = drawProduct(
  '#cfe3e0',
  '#8d6b4f',
  `<path d="M150 128l74 30-74 34-74-34z" fill="#e8bf87"/>
   <path d="M76 158l74 34v86l-74-38z" fill="#d6a262"/>
   <path d="M224 158l-74 34v86l74-38z" fill="#b98345"/>
   <path d="M104 147l17-7 74 31v28l-17 8v-28z" fill="#f7e7c6"/>
   <path d="M87 190l44 21v36l-44-22z" fill="#fff"/>
   <path d="M93 202l32 15M93 210l22 11M93 218l28 14" stroke="#334155" stroke-width="2.5"/>`,
);

const SHOE = drawProduct(
  '#dbeafe',
  '#c9b79c',
  `<path d="M76 244c-4-30-2-54 6-72 12 12 28 12 38-10l14-2c14 30 40 46 74 54 16 4 22 16 20 30z" fill="#2563eb"/>
   <path d="M76 244c-3-20-3-36 0-50 16 8 24 26 24 50zM196 244c0-14 4-24 12-30 16 4 22 16 20 30z" fill="#1e3a8a"/>
   <path d="M130 184l14-7M139 195l14-8M150 204l13-9M162 212l12-10" stroke="#fff" stroke-width="4" stroke-linecap="round"/>
   <rect x="72" y="240" width="160" height="20" rx="10" fill="#f8fafc"/>
   <path d="M80 259h144" stroke="#f97316" stroke-width="5" stroke-linecap="round"/>`,
);

const HANDBAG = drawProduct(
  '#fde9c8',
  '#5f7d75',
  `<path d="M118 180c0-66 64-66 64 0" fill="none" stroke="#6b2f12" stroke-width="7"/>
   <path d="M96 174h108l14 78q2 14-14 14H96q-16 0-14-14z" fill="#b45309"/>
   <path d="M96 174h108l6 34q-60 28-120 0z" fill="#92400e"/>
   <path d="M97 204q53 23 106 0" fill="none" stroke="#fcd9a5" stroke-dasharray="4 3"/>
   <rect x="140" y="212" width="20" height="18" rx="4" fill="#fbbf24"/>`,
);

const FABRICS = drawProduct(
  '#fbe2ea',
  '#a58466',
  `<rect x="76" y="232" width="148" height="34" rx="15" fill="#0f766e"/>
   <rect x="82" y="200" width="140" height="34" rx="15" fill="#f59e0b"/>
   <rect x="78" y="168" width="142" height="34" rx="15" fill="#be185d"/>
   <g fill="none" stroke-linecap="round">
     <path d="M94 249h116" stroke="#fde68a" stroke-width="13" stroke-dasharray="0 22"/>
     <path d="M92 224l12-14 12 14 12-14 12 14 12-14 12 14 12-14 12 14 12-14 12 14" stroke="#1e3a8a" stroke-width="4"/>
     <path d="M94 185h116" stroke="#fff" stroke-width="18" stroke-dasharray="0 28"/>
     <path d="M94 185h116" stroke="#0ea5e9" stroke-width="9" stroke-dasharray="0 28"/>
   </g>`,
);

export const PORTRAIT = drawPicture(
  '#d9e2f3',
  `<path d="M30 400c0-100 44-140 120-140s120 40 120 140z" fill="#0f766e"/>
   <path d="M130 220h40v44q-20 24-40 0z" fill="#6b4026"/>
   <circle cx="150" cy="160" r="62" fill="#1c1917"/>
   <ellipse cx="150" cy="184" rx="46" ry="56" fill="#7d4e30"/>
   <circle cx="132" cy="180" r="4" fill="#1c1917"/><circle cx="168" cy="180" r="4" fill="#1c1917"/>
   <path d="M134 210q16 16 32 0z" fill="#fff"/>`,
);

const PRODUCTS = [PARCEL, SHOE, HANDBAG, FABRICS];

export function getProductPicture(index: number): string {
  return PRODUCTS[index % PRODUCTS.length] ?? PARCEL;
}
