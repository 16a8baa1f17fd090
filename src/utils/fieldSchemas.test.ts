import {createAmountSchema, createPhoneSchema} from './fieldSchemas';

test('the phone schema names the cause of a refusal', () => {
  expect(() => createPhoneSchema().validateSync('+254712345678')).toThrow(
    'Use a Tanzanian number (+255).',
  );
});

test('a required phone refuses an empty field', () => {
  expect(() => createPhoneSchema().validateSync(undefined)).toThrow('Enter a phone number.');
});

test('an optional phone accepts an empty field', () => {
  expect(createPhoneSchema({isOptional: true}).isValidSync('')).toBe(true);
});

test('the amount schema names the cause of a refusal', () => {
  expect(() => createAmountSchema().validateSync('25.5')).toThrow(
    'Use whole shillings, like 25,000.',
  );
});
