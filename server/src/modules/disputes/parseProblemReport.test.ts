import {expect, test} from 'vitest';
import {parseProblemReport} from './parseProblemReport.ts';

test.each([
  'TATIZO MWZ-7K4Q',
  'problem mwz-7k4q',
  'Tatizo: mwz 7k4q.',
  '  tatizo\nMWZ7K4Q ',
  'TATIZOMWZ-7K4Q',
  'PROBLEMS MWZ – 7K4Q',
  'Matatizo MWZ-7K4Q',
  'MWZ-7K4Q tatizo',
  'tatizo https://kabidhi.example/p/MWZ-7K4Q',
])('reads the code in %j', text => {
  expect(parseProblemReport(text)).toEqual([{code: 'MWZ-7K4Q', note: undefined}]);
});

test('reads 0 and 1 in the prefix as O and I', () => {
  expect(parseProblemReport('tatizo d0m-5xkf')).toMatchObject([{code: 'DOM-5XKF'}]);
});

test.each([
  ['TATIZO MWZ-7K4Q, nimepokea kiatu kimoja tu', 'nimepokea kiatu kimoja tu'],
  ['Nina tatizo na mzigo MWZ-7K4Q haujafika', 'Nina tatizo na mzigo haujafika'],
  ['problem MWZ-7K4Q <b>broken</b> 😡', '<b>broken</b> 😡'],
  ['problem MWZ-7K4Q no\u0000box', 'no box'],
])('keeps the rest of %j as the note', (text, note) => {
  expect(parseProblemReport(text)).toEqual([{code: 'MWZ-7K4Q', note}]);
});

test('shortens a note to 500 characters', () => {
  const [{note}] = parseProblemReport(`TATIZO MWZ-7K4Q ${'😡'.repeat(600)}`);

  expect(note).toBe(`${'😡'.repeat(499)}…`);
});

test('returns every reading when other words look like a code', () => {
  const candidates = parseProblemReport('Tatizo nililipa tsh 2555 kwa MWZ-7K4Q');

  expect(candidates.map(({code}) => code)).toEqual(['TSH-2555', 'MWZ-7K4Q']);
});

test('returns no reading for the keyword alone', () => {
  expect(parseProblemReport('TATIZO')).toEqual([]);
});

test.each(['MWZ-7K4Q', 'NDIYO 4821', 'Hakuna tatizo MWZ-7K4Q', 'MWZ-7K4Q arrived, no problem'])(
  'does not treat %j as a report',
  text => {
    expect(parseProblemReport(text)).toBeNull();
  },
);
