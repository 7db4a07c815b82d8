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
