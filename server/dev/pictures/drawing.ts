/** The subject of a picture, drawn on a 200 by 200 canvas and standing on y = 165. */
export interface Drawing {
  backdropColor: string;
  markup: string;
}

export function repeatMarkup(count: number, createMarkup: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => createMarkup(index)).join('');
}

/** Fills `outline` with `fill` and `details`, then lights it from the upper left. */
export function drawSolid(outline: string, fill: string, details = ''): string {
  const clipId = `clip-${outline.replace(/\W/g, '')}`;
  return `<clipPath id="${clipId}"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="${fill}"/>
    <g clip-path="url(#${clipId})">${details}</g>
    <path d="${outline}" fill="url(#light)"/>`;
}

export function drawBlock(
  [x, y, width, height, radius]: [number, number, number, number, number],
  fill: string,
  details = '',
): string {
  const drawCorner = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  const outline = `M${x + radius} ${y}H${x + width - radius}${drawCorner(radius, radius)}
    V${y + height - radius}${drawCorner(-radius, radius)}H${x + radius}${drawCorner(-radius, -radius)}
    V${y + radius}${drawCorner(radius, -radius)}Z`;
  return drawSolid(outline, fill, details);
}

export function drawLine(path: string, color: string, width: number, attributes = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round" ${attributes}/>`;
}

export function drawText(text: string, [x, y]: [number, number], size: number, color: string) {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" font-weight="bold"
    font-family="sans-serif" text-anchor="middle">${text}</text>`;
}
