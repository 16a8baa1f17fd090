import {expect, test} from 'vitest';
import {parseReply} from './parseReply.ts';

test.each([
  'YES 4821',
  'yes4821',
  '4821 Ndiyo',
  ' ndio, 4821. ',
  'Nakubali\n4821',
  '"NDIYO-48 21"',
  'N D I Y O 4 8 2 1',
  'Ndiyo 4821 asante 👍',
  'sawa ndiyo 4821',
  'ＹＥＳ ４８２１',
  'yes 4821 MWZ-7K4Q',
])('%j is a yes with its code', text => {
  expect(parseReply(text)).toEqual({answer: 'yes', replyCodes: ['4821']});
});

test.each(['NO 4821', 'hapana 4821!', 'Apana4821', '4821 siyo', 'sio: 4821', 'SIKUBALI 4821'])(
  '%j is a no with its code',
  text => {
    expect(parseReply(text)).toEqual({answer: 'no', replyCodes: ['4821']});
  },
);

test.each([
  'SAWA 4821',
  'ok 4821',
  'sitaki 4821',
  'N 4821',
  '4821',
  'yes no 4821',
  'yesterday 4821',
  "Yes but don't cancel 4821",
  'ndiyo sitaki 4821',
  '',
])('%j has no answer', text => {
  expect(parseReply(text).answer).toBeNull();
});

test('part of a longer number is not a code', () => {
  expect(parseReply('YES 482155').replyCodes).toEqual([]);
});
