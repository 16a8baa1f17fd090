import {drawBlock, drawLine, drawSolid, drawText, repeatMarkup, type Drawing} from './drawing.ts';

const headphones: Drawing = {
  backdropColor: '#ede9fe',
  markup: `${drawLine('M47 118C34 18 166 18 153 118', '#94a3b8', 6)}
    ${drawLine('M52 76C68 29 132 29 148 76', '#1e293b', 15)}
    ${drawLine('M60 60C78 34 110 34 128 47', '#fff', 2, 'opacity=".25"')}
    ${drawBlock([34, 108, 28, 50, 13], '#4f46e5')}${drawBlock([138, 108, 28, 50, 13], '#4f46e5')}
    ${drawBlock([52, 100, 25, 65, 12], '#1e293b')}${drawBlock([123, 100, 25, 65, 12], '#1e293b')}`,
};

const phone: Drawing = {
  backdropColor: '#d1fae5',
  markup: `${drawBlock([46, 42, 62, 123, 12], '#38bdf8')}${drawBlock([52, 48, 22, 38, 9], '#0c4a6e')}
    ${repeatMarkup(2, index => `<circle cx="63" cy="${59 + index * 16}" r="5" fill="#020617" stroke="#94a3b8" stroke-width="1.5"/>`)}
    ${drawBlock([86, 32, 68, 133, 13], '#0f172a')}
    ${drawBlock(
      [90, 36, 60, 125, 10],
      '#4338ca',
      `<circle cx="126" cy="116" r="17" fill="#fbbf24"/>
       <path d="M88 132L108 114L128 134L152 122V165H88Z" fill="#db2777"/>
       <path d="M88 148Q120 130 152 146V165H88Z" fill="#701a75"/>`,
    )}
    <circle cx="120" cy="42" r="2.2" fill="#020617"/>${drawText('10:42', [120, 70], 14, '#fff')}`,
};

const laptop: Drawing = {
  backdropColor: '#e0f2fe',
  markup: `${drawBlock([38, 56, 124, 86, 7], '#1e293b')}
    ${drawBlock(
      [43, 61, 114, 75, 3],
      '#fb923c',
      `<circle cx="128" cy="84" r="11" fill="#fef08a"/>
       <path d="M40 130L80 88H100L150 138H40Z" fill="#6d28d9"/>
       <path d="M70 98L80 88H100L110 98L98 95L90 102L82 95Z" fill="#fff"/>
       <path d="M40 126Q100 116 160 126V140H40Z" fill="#312e81"/>`,
    )}
    ${drawSolid('M38 142H162L180 160Q180 165 174 165H26Q20 165 20 160Z', '#cbd5e1')}
    ${repeatMarkup(3, row => drawLine(`M${46 - row * 3} ${146 + row * 4}H${154 + row * 3}`, '#475569', 2.2, 'stroke-dasharray="4 4"'))}
    ${drawLine('M88 161H112', '#94a3b8', 2.5)}`,
};

const speaker: Drawing = {
  backdropColor: '#ffe4e6',
  markup: `${drawLine('M60 84V68Q60 56 72 56H128Q140 56 140 68V84', '#334155', 7)}
    ${drawBlock([28, 80, 144, 85, 22], '#e11d48')}${drawBlock([36, 96, 128, 61, 16], '#1e293b')}
    ${repeatMarkup(2, index => {
      const center = `cx="${69 + index * 62}" cy="126"`;
      return `<circle ${center} r="23" fill="#0f172a" stroke="#22d3ee" stroke-width="2.5"/>
        <circle ${center} r="15" fill="#334155"/><circle ${center} r="7" fill="#94a3b8"/>`;
    })}
    ${repeatMarkup(3, index => `<circle cx="${88 + index * 12}" cy="88" r="2.8" fill="#ffe4e6"/>`)}`,
};

export const electronicsDrawings = {headphones, phone, laptop, speaker};
