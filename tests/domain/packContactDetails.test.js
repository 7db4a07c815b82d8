import { findContactDetails } from '../../src/domain/pack/contactDetails.js';

const PROFILE = {
  addressLines: ['14 Sample Street', 'Exampleton'],
  postcode: 'ZZ1 2ZZ',
  phone: '07700 900123',
  email: 'alex@example.com',
};

function findLabels(statement, profile = PROFILE) {
  return findContactDetails({ profile, statement, items: [] }).flatMap(({ labels }) => labels);
}

test.each([
  ['I live at 14, sample\nstreet.', 'address'],
  ['I live at 14 Sample St.', 'address'],
  ['We moved to Sample Street.', 'address'],
  ['My postcode is zz12zz.', 'postcode'],
  ['Ring +44 7700 900 123.', 'phone number'],
  ['Ring (07700) 900-123.', 'phone number'],
  ['Write to Alex@Example.com.', 'email address'],
])('%j reveals the %s', (statement, expectedLabel) => {
  expect(findLabels(statement)).toEqual([expectedLabel]);
});

test('the town alone reveals nothing', () => {
  expect(findLabels('The school is in Exampleton.')).toEqual([]);
});

test('an empty profile matches nothing', () => {
  expect(findLabels('Any text', { addressLines: [] })).toEqual([]);
});

test('a first address line that is only a number is matched together with the street', () => {
  const profile = { addressLines: ['14', 'Sample Street'] };

  expect([findLabels('On 14 May', profile), findLabels('At 14 Sample Street', profile)]).toEqual([
    [],
    ['address'],
  ]);
});

test.each([
  [['Flat 2', '14 Sample Street']],
  [['Flat 2, 14 Sample Street']],
  [['Flat 2 14 Sample Street']],
  [['Rose Cottage', 'Sample St']],
])('the street is found in the address %j', (addressLines) => {
  expect(findLabels('I live at 14 Sample Street.', { addressLines })).toEqual(['address']);
});

test('an address is found without its accents', () => {
  expect(findLabels('We live at Ty Gwyn.', { addressLines: ['Tŷ Gwyn'] })).toEqual(['address']);
});

test('a postcode typed among the address lines is found', () => {
  const profile = { addressLines: ['14 Sample Street', 'Exampleton ZZ1 2ZZ'] };

  expect(findLabels('It is zz1 2zz.', profile)).toEqual(['postcode']);
});

test('each of two phone numbers is found', () => {
  const profile = { addressLines: [], phone: '07700 900123 / 020 7946 0000' };

  expect(findLabels('Ring +44 (0)20 7946 0000.', profile)).toEqual(['phone number']);
});
