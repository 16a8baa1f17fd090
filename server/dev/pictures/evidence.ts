import {drawBlock, drawLine, drawSolid, drawText, repeatMarkup, type Drawing} from './drawing.ts';

const BOX_MARKUP = `<path d="M100 42L162 68L100 96L38 68Z" fill="#e8bf87"/>
  <path d="M38 68L100 96V170L38 140Z" fill="#d19f5f"/><path d="M162 68L100 96V170L162 140Z" fill="#b17c3f"/>
  <path d="M62 58L77 52L139 78L124 85Z" fill="#faecd0"/><path d="M124 85L139 78V108L124 115Z" fill="#e5d0a9"/>
  <g transform="matrix(1 .46 0 1 48 90)"><rect width="36" height="36" rx="2" fill="#fff"/>
    ${drawLine('M5 6H31', '#1c1917', 3)}
    <path d="M9 13h7v7H9ZM20 13h7v7h-7ZM9 24h7v7H9ZM20 24h3v3h-3ZM24 28h3v3h-3Z" fill="#1c1917"/></g>`;

const tapedBox: Drawing = {backdropColor: '#fef3c7', markup: BOX_MARKUP};

const dentedBox: Drawing = {
  backdropColor: '#ffe4e6',
  markup: `${BOX_MARKUP}<path d="M82 88L104 74L120 87L102 104Z" fill="#946230"/>
    <path d="M82 88L102 104L100 128Z" fill="#a9763b"/><path d="M120 87L102 104L100 128Z" fill="#6f451c"/>
    <path d="M116 136L128 124L132 131L148 118L141 134L133 139L128 135Z" fill="#3b220b"/>
    ${drawLine('M104 74L99 64M100 128L108 142L104 152M148 118L156 104', '#6f451c', 1.4)}`,
};

const bus: Drawing = {
  backdropColor: '#dcfce7',
  markup: `${drawBlock([52, 58, 30, 16, 2], '#d19f5f')}${drawBlock([85, 63, 38, 11, 4], '#2563eb')}
    ${drawSolid(
      'M26 74H160Q174 74 177 88L183 120V146Q183 152 177 152H24Q17 152 17 145V83Q17 74 26 74Z',
      '#f8fafc',
      `<path d="M10 122H80L110 140H190V160H10Z" fill="#059669"/>
       ${drawLine('M10 119H81L111 137H190', '#facc15', 4)}
       ${repeatMarkup(5, index => `<rect x="${25 + index * 25}" y="84" width="21" height="25" rx="3" fill="#164e63"/>`)}
       <path d="M152 84H180L186 118H152Z" fill="#164e63"/><rect x="176" y="126" width="9" height="7" fill="#f97316"/>`,
    )}
    ${repeatMarkup(2, index => `<circle cx="${52 + index * 94}" cy="151" r="10" fill="#cbd5e1" stroke="#1e293b" stroke-width="8"/>`)}`,
};

const receipt: Drawing = {
  backdropColor: '#cbd5e1',
  markup: `<g transform="rotate(-5 100 100)">
    ${drawSolid(`M56 28H144V162${'l-5.5 5-5.5-5'.repeat(8)}Z`, '#fff')}
    ${drawText('STAKABADHI', [100, 47], 10, '#0f172a')}${drawText('No. 048213', [100, 60], 7, '#be123c')}
    ${drawLine('M64 68H136M64 114H136', '#94a3b8', 0.8, 'stroke-dasharray="2 2"')}
    ${repeatMarkup(4, row => drawLine(`M66 ${77 + row * 9}h${36 - (row % 2) * 11}M120 ${77 + row * 9}h14`, '#94a3b8', 2.5))}
    ${drawText('TSh 10,000', [100, 129], 10, '#0f172a')}
    <g transform="rotate(-8 100 146)"><rect x="73" y="138" width="54" height="15" rx="3" fill="none" stroke="#4338ca" stroke-width="1.4"/>
    ${drawText('IMELIPWA', [100, 148.5], 8, '#4338ca')}</g></g>`,
};

const selfie: Drawing = {
  backdropColor: '#e0e7ff',
  markup: `<circle cx="100" cy="74" r="46" fill="#1c1917"/>
    ${drawSolid('M24 204C24 162 56 148 100 148C144 148 176 162 176 204Z', '#0f766e')}
    <path d="M86 120H114V150Q100 170 86 150Z" fill="#6b3f23"/>
    <ellipse cx="100" cy="96" rx="32" ry="39" fill="#85512d"/>
    <path d="M66 84C68 48 132 48 134 84C120 64 80 64 66 84Z" fill="#f59e0b"/>
    <g fill="#1c1917"><circle cx="87" cy="95" r="3.2"/><circle cx="113" cy="95" r="3.2"/></g>
    ${drawLine('M80 87q7-4 13-1M107 86q6-3 13 1', '#1c1917', 2)}${drawLine('M94 107q6 4 12 0', '#5b341b', 2)}
    <path d="M87 116H113Q100 131 87 116Z" fill="#fff" stroke="#6d2430" stroke-width="2" stroke-linejoin="round"/>
    <g fill="none" stroke="#fbbf24" stroke-width="2"><circle cx="67" cy="113" r="6"/><circle cx="133" cy="113" r="6"/></g>`,
};

const licence: Drawing = {
  backdropColor: '#e7d8c3',
  markup: `${drawBlock([44, 22, 112, 144, 3], '#fefce8')}
    <rect x="50" y="28" width="100" height="132" fill="none" stroke="#15803d" stroke-width="2"/>
    <path d="M90 36H110V48Q110 57 100 61Q90 57 90 48Z" fill="#15803d"/>
    ${drawText('LESENI YA BIASHARA', [100, 75], 7.4, '#14532d')}${drawText('SAMPLE', [100, 86], 6.5, '#be123c')}
    ${repeatMarkup(4, row => drawLine(`M60 ${96 + row * 9}h18m8 0h${54 - (row % 2) * 16}`, '#a8a29e', 2.2))}
    ${drawLine('M62 148c8-20 8 4 14-7s4 8 20-1', '#1d4ed8', 1.3)}
    <circle cx="128" cy="143" r="10" fill="#eab308" stroke="#ca8a04" stroke-width="3" stroke-dasharray="2 1.5"/>`,
};

export const evidenceDrawings = {tapedBox, dentedBox, bus, receipt, selfie, licence};
