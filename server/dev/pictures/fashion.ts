import {drawBlock, drawLine, drawSolid, repeatMarkup, type Drawing} from './drawing.ts';

function drawWaxPrint(outerColor: string, innerColor: string): string {
  return repeatMarkup(120, index => {
    const row = Math.floor(index / 11);
    const center = `cx="${(index % 11) * 19 + (row % 2) * 9.5}" cy="${row * 17 + 10}"`;
    return `<circle ${center} r="7.5" fill="${outerColor}"/><circle ${center} r="4.6" fill="#fff7ed"/>
      <circle ${center} r="2.6" fill="${innerColor}"/>`;
  });
}

const shoes: Drawing = {
  backdropColor: '#dbeafe',
  markup: `${drawSolid(
    'M26 142C22 120 26 98 32 84C36 80 42 84 46 92C54 104 68 102 74 90L78 74C82 68 90 70 94 78C106 100 126 114 152 120C172 125 180 134 180 146Z',
    '#2563eb',
    `<path d="M20 100C44 104 52 122 50 146H20Z" fill="#1e3a8a"/>
     <path d="M146 112C136 126 138 138 142 150H190V112Z" fill="#60a5fa"/>
     ${repeatMarkup(2, index => drawLine(`M${66 + index * 15} 136l16-13-9-11`, '#fff', 5))}`,
  )}
    ${repeatMarkup(5, index => drawLine(`M${98 + index * 8} ${84 + index * 7.4}l-10 8`, '#f8fafc', 3.4))}
    ${drawSolid(
      'M22 138C60 136 110 146 180 140C186 148 180 164 160 165H32C22 165 19 150 22 138Z',
      '#f8fafc',
      `<path d="M15 158H190V170H15Z" fill="#f97316"/>${drawLine('M32 148H78', '#cbd5e1', 2.5)}`,
    )}`,
};

const dress: Drawing = {
  backdropColor: '#fce7f3',
  markup: `${drawLine('M100 30V25a5 5 0 1 0-5-5M72 42L100 30L128 42', '#92400e', 3)}
    ${drawSolid(
      'M84 36C90 52 110 52 116 36L132 42L146 62L131 71L124 62L119 88C136 108 148 134 153 156C122 169 78 169 47 156C52 134 64 108 81 88L76 62L69 71L54 62L68 42Z',
      '#f59e0b',
      `${drawWaxPrint('#0f766e', '#be123c')}
       ${drawLine('M90 94L76 166M110 94L124 166', '#000', 4, 'opacity=".12"')}`,
    )}
    ${drawBlock([79, 83, 42, 9, 3], '#9f1239')}`,
};

const handbag: Drawing = {
  backdropColor: '#fef3c7',
  markup: `${drawLine('M74 86C70 26 130 26 126 86', '#78350f', 7)}
    ${drawSolid(
      'M56 78H144Q151 78 152 86L163 153Q164 165 152 165H48Q36 165 37 153L48 86Q49 78 56 78Z',
      '#c2661c',
      `<path d="M40 74H160V110Q100 146 40 110Z" fill="#9a4a12"/>
       ${drawLine('M48 108Q100 138 152 108M44 157H156', '#fcd9a8', 1, 'stroke-dasharray="3 3"')}`,
    )}
    ${drawBlock([89, 117, 22, 18, 5], '#fbbf24', '<circle cx="100" cy="126" r="3.5" fill="#92400e"/>')}
    <g fill="none" stroke="#fbbf24" stroke-width="2.5">
      <circle cx="74" cy="86" r="5"/><circle cx="126" cy="86" r="5"/></g>`,
};

const fabric: Drawing = {
  backdropColor: '#ccfbf1',
  markup: `${drawBlock([30, 133, 140, 32, 14], '#1d4ed8', drawWaxPrint('#facc15', '#dc2626'))}
    ${drawBlock([36, 101, 132, 32, 14], '#dc2626', drawWaxPrint('#1c1917', '#f59e0b'))}
    ${drawBlock([34, 69, 128, 32, 14], '#15803d', drawWaxPrint('#fb923c', '#7c2d12'))}
    ${drawBlock([92, 67, 16, 99, 2], '#e7d3ae')}
    ${drawLine('M100 67C72 38 66 68 100 67C134 68 128 38 100 67', '#d4b483', 5)}`,
};

const watch: Drawing = {
  backdropColor: '#e2e8f0',
  markup: `${drawBlock(
    [79, 26, 42, 139, 12],
    '#7c3f16',
    drawLine('M84 26V165M116 26V165', '#e7c49a', 1, 'stroke-dasharray="3 3"'),
  )}
    ${drawBlock([138, 89, 9, 13, 3], '#eab308')}${drawBlock([59, 54, 82, 82, 41], '#eab308')}
    <circle cx="100" cy="95" r="35" fill="#0f3d3e"/>
    ${repeatMarkup(12, index => drawLine('M100 64v5', '#fde68a', 2, `transform="rotate(${index * 30} 100 95)"`))}
    ${drawLine('M85 84L100 95L121 79', '#fff', 3)}${drawLine('M100 95L94 120', '#f87171', 1.2)}
    <circle cx="100" cy="95" r="3" fill="#fde68a"/>`,
};

const basket: Drawing = {
  backdropColor: '#ffedd5',
  markup: `${drawLine('M66 84C62 24 138 24 134 84', '#7c2d12', 6)}
    ${drawSolid(
      'M38 80H162C164 122 152 165 128 165H72C48 165 36 122 38 80Z',
      '#e3bd7d',
      `<path d="M30 104H170V134H30Z" fill="#1c1917"/>
       ${drawLine(`M34 126${'l8-14 8 14'.repeat(9)}`, '#f8e3b8', 3.5)}
       ${drawLine('M30 100H170M30 138H170', '#c2410c', 5)}
       ${repeatMarkup(18, index => drawLine(`M30 ${82 + index * 5}H170`, '#78350f', 1, 'opacity=".3" stroke-dasharray="5 2"'))}`,
    )}
    ${drawBlock([34, 75, 132, 11, 5], '#c89b55')}`,
};

export const fashionDrawings = {shoes, dress, handbag, fabric, watch, basket};
