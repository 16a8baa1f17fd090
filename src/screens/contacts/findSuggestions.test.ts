import {findSuggestions} from './findSuggestions';

const contacts = [
  {phone: '+255754111218', label: 'Asha'},
  {phone: '+255682222907', label: null},
];

function findPhones(input) {
  return findSuggestions(contacts, input).map(contact => contact.phone);
}

describe('findSuggestions', () => {
  test.each(['07', '7', '0754 1', '+255 75', '25575', '00255754'])(
    'matches the prefix %j',
    input => {
      expect(findPhones(input)).toEqual(['+255754111218']);
    },
  );

  test.each(['', '0', '+', '+25', '+255'])('offers every contact for %j', input => {
    expect(findPhones(input)).toEqual(['+255754111218', '+255682222907']);
  });

  test.each(['071', '0754 111 218'])('offers nothing for %j', input => {
    expect(findPhones(input)).toEqual([]);
  });

  test('offers at most 8 contacts', () => {
    const manyContacts = Array.from({length: 9}, (_, index) => ({phone: `+25571234567${index}`}));

    expect(findSuggestions(manyContacts, '07')).toHaveLength(8);
  });
});
