import Papa from 'papaparse';
import {createExportRow} from '../../../test/planFixtures';
import {createCsvFormatter} from './parcelCsv';

function formatAndParse(overrides = {}) {
  const {header, formatRows} = createCsvFormatter();
  return Papa.parse(header + formatRows([createExportRow(overrides)]), {
    header: true,
    delimiter: ',',
  }).data[0];
}

test('the file starts with a byte order mark', () => {
  expect(createCsvFormatter().header).toMatch(/^\uFEFFCode,Status,Condition,/);
});

test('phones keep their leading zero as spaced text', () => {
  expect(formatAndParse()).toMatchObject({
    'Buyer phone': '0754 111 218',
    'Carrier phone': '0713 333 560',
  });
});

test('a repeated event lists each time in Dar es Salaam', () => {
  const events = [
    {type: 'pin_wrong', at: '2027-01-10T20:59:00.000Z'},
    {type: 'pin_wrong', at: '2027-01-10T21:00:00.000Z'},
  ];

  expect(formatAndParse({events})['Wrong PIN']).toBe('2027-01-10 23:59 | 2027-01-11 00:00');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+255 shoes', "'+255 shoes"],
  ['-2', "'-2"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', "' =1+1"],
  ['=1+1\nsecond line', "'=1+1 second line"],
  ['shoes;=1+1', "shoes;'=1+1"],
  ['0754111218', '#0754111218'],
  ['3/4', '#3/4'],
  ['12E3', '#12E3'],
  ['2 pairs', '2 pairs'],
  ['Viatu "Nike", 2; rangi nyeusi 👟', 'Viatu "Nike", 2; rangi nyeusi 👟'],
])('the text %j is written as %j', (text, expectedCell) => {
  const row = formatAndParse({description: text, buyerName: text, office: text, damageNote: text});

  expect([row.Description, row['Buyer name'], row.Office, row['Damage note']]).toEqual(
    Array(4).fill(expectedCell),
  );
});

test.each([
  ['004821', '#004821'],
  ['12-3', '#12-3'],
  ['AB-77', 'AB-77'],
  ['=A1', "'=A1"],
])('the waybill %s is written as %s', (waybillNumber, expectedCell) => {
  expect(formatAndParse({waybillNumber}).Waybill).toBe(expectedCell);
});
