import { BENEFITS_HELP, CALCULATOR_HELP } from '../../src/content/calculatorHelp.js';
import { ARTICLES, getArticle } from '../../src/content/guidance/index.js';
import { LETTER_TEMPLATES } from '../../src/content/letters/index.js';
import { NATIONS, SUPPORT_ENTRIES } from '../../src/content/supportDirectory.js';
import { listContactLinks, parseArticleId } from '../../src/domain/tools/links.js';
import { getSupportEntry, listSupportEntries } from '../../src/domain/tools/supportEntries.js';

const OFFICIAL_URL_PATTERN = /^https:\/\/www\.(legislation\.|nidirect\.)?gov\.uk\//;

function listLinkUrls(markdown) {
  return [...markdown.matchAll(/\]\(([^)]*)\)/g)].map(([, url]) => url);
}

function countWords(markdown) {
  return markdown.split(/\s+/).filter((word) => /[a-z£%]/i.test(word)).length;
}

test('there are 31 articles with distinct IDs', () => {
  expect([ARTICLES.length, new Set(ARTICLES.map(({ id }) => id)).size]).toEqual([31, 31]);
});

test('paying and receiving parents have the same number of articles', () => {
  const countArticles = (role) => ARTICLES.filter(({ audience }) => audience === role).length;

  expect([countArticles('payer'), countArticles('receiver')]).toEqual([9, 9]);
});

describe.each(ARTICLES)('article $id', (article) => {
  test('has 250 to 450 words', () => {
    expect(countWords(article.body)).toBeGreaterThanOrEqual(250);
    expect(countWords(article.body)).toBeLessThanOrEqual(450);
  });

  test('has a callout, ordered steps and evidence to keep', () => {
    expect(article.body).toMatch(/^> \*\*.*^## What to do.*^1\. .*^## What to keep/ms);
  });

  test('interpolates only defined values', () => {
    expect(JSON.stringify(article)).not.toMatch(/undefined|NaN|\[object/);
  });

  test('links only to articles, official sites and 999', () => {
    const invalidUrls = [...listLinkUrls(article.body), article.source.url].filter(
      (url) =>
        !getArticle(parseArticleId(url)) && !OFFICIAL_URL_PATTERN.test(url) && url !== 'tel:999',
    );

    expect(invalidUrls).toEqual([]);
  });

  test('names existing letter templates', () => {
    expect(Object.keys(LETTER_TEMPLATES)).toEqual(expect.arrayContaining(article.relatedTemplates));
  });

  test('names existing support entries', () => {
    expect(article.supportEntryIds.map(getSupportEntry)).not.toContain(undefined);
  });
});

test('every calculator help topic names an existing article', () => {
  const articles = [BENEFITS_HELP, ...CALCULATOR_HELP].map(({ articleId }) =>
    getArticle(articleId),
  );

  expect(articles).not.toContain(undefined);
});

test.each(SUPPORT_ENTRIES)('support entry $id has only valid contact links', (entry) => {
  const urls = listContactLinks(entry).map(({ url }) => url);

  // Numbers that start 084, 087 or 09 are charged at a premium.
  expect(urls.join(' ')).toMatch(
    /^((tel:(116123|0(?!84|87|9)\d{10})|sms:\d{5}|https:\/\/[a-z.]+[a-z/-]*) ?)+$/,
  );
});

test.each(NATIONS)('%s has help in each main category', (nation) => {
  const categories = listSupportEntries({ category: 'all', nation }).map(
    ({ category }) => category,
  );

  expect(categories).toEqual(expect.arrayContaining(['abuse', 'money', 'wellbeing', 'legal']));
});
