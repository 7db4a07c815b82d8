import * as fc from 'fast-check';
import { ARTICLES } from '../../src/content/guidance/index.js';
import { listArticles, searchArticles } from '../../src/domain/tools/guidanceSearch.js';

function searchIds(query) {
  return searchArticles(query).map(({ id }) => id);
}

test.each([
  ['DEO', 'deduction-orders'],
  ['50/50', 'equal-care'],
  ['50-50', 'equal-care'],
  ['MR', 'reconsideration'],
  ['mandatory reconsideration', 'reconsideration'],
  ['SSCS2', 'appeal'],
  ['bailiffs', 'liability-order'],
  ['DNA', 'parentage'],
  ['lost my job', 'income-drop'],
  ['ex won’t pay', 'missed-payment'],
  ['cash in hand', 'diverted-income'],
  ['petrol', 'special-expenses'],
  ['SAR', 'records'],
  ['ICE', 'complaint'],
  ['university', 'child-age'],
  ['trib', 'appeal'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('"back pay" finds the arrears guides for both parents', () => {
  expect(searchIds('back pay').slice(0, 5)).toEqual(
    expect.arrayContaining(['missed-payment', 'arrears-total', 'arrears-dispute']),
  );
});

test('a title match ranks above body matches that come earlier in reading order', () => {
  const ids = searchIds('tribunal');

  expect(ids.indexOf('appeal')).toBeLessThan(ids.indexOf('diverted-income'));
});

test('a word that is only in a body is found', () => {
  expect(searchIds('Wolverhampton')).toEqual(['reconsideration']);
});

test('link addresses are not searched', () => {
  expect(searchIds('https')).toEqual([]);
});

test('a sentence with unknown words falls back to partial matches', () => {
  expect(searchIds('my ex has emigrated to Australia')[0]).toBe('abroad');
});

test('every article is the first result for its own title', () => {
  expect(ARTICLES.map(({ title }) => searchIds(title)[0])).toEqual(ARTICLES.map(({ id }) => id));
});

test('any text is a valid query', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (query) => Array.isArray(searchIds(query))));
});

test("a role filter keeps that role's articles and the shared ones", () => {
  const audiences = listArticles({ query: '', role: 'payer', topic: 'all' }).map(
    ({ audience }) => audience,
  );

  expect(new Set(audiences)).toEqual(new Set(['payer', 'both']));
});

test('a topic filter keeps only that topic', () => {
  const articles = listArticles({ query: '', role: 'all', topic: 'Safety and special cases' });

  expect(articles.map(({ id }) => id)).toEqual(['domestic-abuse', 'abroad', 'courts-and-nations']);
});

test('a query ignores the topic filter', () => {
  const articles = listArticles({ query: 'DEO', role: 'all', topic: 'The amount' });

  expect(articles.map(({ id }) => id)).toEqual(['deduction-orders']);
});
