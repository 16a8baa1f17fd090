import {getInitials} from './initials';

test.each([
  ['Neema Fashion House', 'NF'],
  ['Duka la Zuhura', 'DZ'],
  ['  neema ', 'N'],
  ['🌸 Neema', '🌸N'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
