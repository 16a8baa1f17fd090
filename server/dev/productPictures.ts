import sharp from 'sharp';
import {electronicsDrawings} from './pictures/electronics.ts';
import {evidenceDrawings} from './pictures/evidence.ts';
import {fashionDrawings} from './pictures/fashion.ts';
import {householdDrawings} from './pictures/household.ts';

const PICTURE_SIZE_PX = 800;

const goodsDrawings = {...fashionDrawings, ...electronicsDrawings, ...householdDrawings};
const drawings = {...goodsDrawings, ...evidenceDrawings};

export type GoodsPictureName = keyof typeof goodsDrawings;
export type ProductPictureName = keyof typeof drawings;

export const PRODUCT_PICTURE_NAMES = Object.keys(drawings) as ProductPictureName[];

/** Renders the drawing `name` on a studio backdrop as a square JPEG. */
export function renderProductPicture(name: ProductPictureName): Promise<Buffer> {
  const {backdropColor, markup} = drawings[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200"
      width="${PICTURE_SIZE_PX}" height="${PICTURE_SIZE_PX}">
    <linearGradient id="light" x2="1" y2=".7">
      <stop stop-color="#fff" stop-opacity=".22"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
      <stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".2"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#fff" stop-opacity=".7"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="shadow"><stop stop-opacity=".35"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="200" height="200" fill="${backdropColor}"/>
    <circle cx="100" cy="90" r="105" fill="url(#glow)"/>
    <rect y="148" width="200" height="52" opacity=".05"/>
    <ellipse cx="100" cy="165" rx="90" ry="11" fill="url(#shadow)"/>
    ${markup}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 85}).toBuffer();
}
