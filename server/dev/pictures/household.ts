import {drawBlock, drawLine, drawSolid, drawText, repeatMarkup, type Drawing} from './drawing.ts';

const honey: Drawing = {
  backdropColor: '#fef9c3',
  markup: `${drawSolid(
    'M72 58H128V66C142 70 148 80 148 94V149Q148 165 132 165H68Q52 165 52 149V94C52 80 58 70 72 66Z',
    '#e8890c',
    `<path d="M50 96H150V144H50Z" fill="#fffbeb"/>
     ${repeatMarkup(3, index => `<path d="M${86 + index * 14} 102l6 3.5v7l-6 3.5-6-3.5v-7Z" fill="#f59e0b"/>`)}
     ${drawText('ASALI', [100, 135], 16, '#78350f')}
     ${drawLine('M60 90Q61 78 72 73', '#fff', 3.5, 'opacity=".6"')}`,
  )}
    ${drawBlock(
      [66, 40, 68, 20, 5],
      '#422006',
      repeatMarkup(11, index => drawLine(`M${70 + index * 6} 44v12`, '#854d0e', 1.5)),
    )}`,
};

const cosmetics: Drawing = {
  backdropColor: '#fae8ff',
  markup: `${drawLine('M96 58V42H116', '#ca8a04', 6)}${drawBlock([86, 54, 20, 14, 3], '#eab308')}
    ${drawBlock([72, 66, 48, 99, 13], '#fff1f2', `<path d="M70 96H122V130H70Z" fill="#f472b6"/>${drawText('SHEA', [96, 117], 11, '#fff')}`)}
    ${drawSolid('M43 116V96L57 84Q59 84 59 88V116Z', '#be123c')}
    ${drawBlock([40, 112, 22, 20, 2], '#eab308')}${drawBlock([37, 130, 28, 35, 3], '#1c1917')}
    ${drawBlock([112, 134, 56, 31, 9], '#7e22ce', drawLine('M130 151h20', '#f5d0fe', 3))}
    ${drawBlock([110, 122, 60, 14, 4], '#eab308')}`,
};

const coffee: Drawing = {
  backdropColor: '#dcfce7',
  markup: `${drawSolid(
    'M62 44H138L136 60C146 92 148 132 146 165H54C52 132 54 92 64 60Z',
    '#166534',
    `<circle cx="100" cy="106" r="31" fill="#fef3c7"/>
     <ellipse cx="100" cy="97" rx="10" ry="13" fill="#78350f"/>
     ${drawLine('M101 85C94 94 106 100 99 109', '#fef3c7', 1.8)}
     ${drawText('KAHAWA', [100, 122], 9, '#78350f')}${drawText('500 g', [100, 154], 8, '#bbf7d0')}`,
  )}
    ${drawBlock([58, 38, 84, 13, 2], '#ca8a04')}
    ${repeatMarkup(4, index => {
      const x = [38, 51, 150, 164][index] ?? 0;
      return `<ellipse cx="${x}" cy="162" rx="7" ry="5" fill="#713f12"/>${drawLine(`M${x - 5} 163l10-2`, '#d6a56a', 1)}`;
    })}`,
};

const books: Drawing = {
  backdropColor: '#e0e7ff',
  markup: ['#1d4ed8', '#dc2626', '#0f766e', '#f59e0b']
    .map((color, index) => {
      const [x, y, width] = [32 + index * 5 + (index % 2) * 7, 139 - index * 26, 132 - index * 11];
      const details =
        index % 2 === 0
          ? drawLine(`M${x + 12} ${y}v26m6 0v-26M${x + 40} ${y + 13}h46`, '#fde68a', 2.5)
          : `<rect x="${x + 7}" y="${y + 4}" width="${width}" height="18" rx="5" fill="#fffbeb"/>
             ${repeatMarkup(3, row => drawLine(`M${x + 14} ${y + 9 + row * 4}h${width}`, '#d6d3d1', 0.8))}`;
      return drawBlock([x, y, width, 26, 5], color, details);
    })
    .join(''),
};

export const householdDrawings = {honey, cosmetics, coffee, books};
