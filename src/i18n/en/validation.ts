export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Use at most {{max}} characters.',
  phone: {
    empty: 'Enter a phone number.',
    invalidCharacters: 'Use digits only, like 0712 345 678.',
    foreign: 'Use a Tanzanian number (+255).',
    notMobile: 'Use a mobile number that starts with 06 or 07. Landlines get no SMS.',
    tooShort: 'This number is too short. It needs 10 digits, like 0712 345 678.',
    tooLong: 'This number is too long. It needs 10 digits, like 0712 345 678.',
  },
  amount: {
    empty: 'Enter the value.',
    invalid: 'Use digits only, like 25,000.',
    fractional: 'Use whole shillings, like 25,000.',
    tooSmall: 'The value must be at least TSh 1.',
    tooLarge: 'The most you can declare is TSh 50,000,000.',
  },
};
