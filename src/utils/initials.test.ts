import {getInitials} from './initials';

test.each([
  ['Neema Fashion House', 'NF'],
  ['  neema ', 'N'],
  ['🌸 Neema', '🌸N'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
