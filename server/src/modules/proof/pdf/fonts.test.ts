import {expect, test} from 'vitest';
import {toPrintableText} from './fonts.ts';

test.each([
  ['Viatu 👟👟 vipya 🇹🇿', 'Viatu vipya', true],
  ['Asante🙏🏾sana', 'Asante sana', true],
  ['Hapokei 😭. Kilo .5', 'Hapokei. Kilo .5', true],
  ['😡', '[…]', true],
  ['Tende تمر المدينة kilo 5', 'Tende […] kilo 5', true],
  ['𝐕𝐢𝐚𝐭𝐮 𝓿𝓲𝓹𝔂𝓪', 'Viatu vipya', false],
  ['0️⃣7️⃣', '07', false],
  ['café ½ m²\nОбувь', 'café ½ m² Обувь', false],
])('%s prints as %s', (input, text, hasOmission) => {
  expect(toPrintableText(input)).toEqual({text, hasOmission});
});
