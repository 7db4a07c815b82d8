import { ARTICLES } from '../../content/guidance/index.js';

const MAX_QUERY_LENGTH = 100;

const STOP_WORDS = new Set(
  'a about am an and are can do does ex for has have he her his how i if im in is it ive me my of on or she the their they to we what when why with'.split(
    ' ',
  ),
);

// Shorter terms are abbreviations, such as "MP", and match whole words only.
const MIN_PREFIX_LENGTH = 3;

/** Keeps "50/50" and "3,000" whole, and drops apostrophes so that "cant" finds "can't". */
function splitIntoWords(text) {
  const normalizedText = text.toLowerCase().replace(/['’]|,(?=\d{3})/g, '');
  return normalizedText.match(/\d+\/\d+|[\p{L}\p{N}]+/gu) ?? [];
}

function removeSuffix(word) {
  return word.replace(/^(.{4,}?)(ing|ed|s)$/, '$1');
}

function parseTerms(query) {
  const words = splitIntoWords(query.slice(0, MAX_QUERY_LENGTH));
  const meaningfulWords = words.filter((word) => !STOP_WORDS.has(word));
  return (meaningfulWords.length > 0 ? meaningfulWords : words).map(removeSuffix);
}

function indexArticle(article) {
  const title = splitIntoWords(article.title);
  const keywordPhrases = article.keywords.map(splitIntoWords);
  const headline = [...title, ...keywordPhrases.flat(), ...splitIntoWords(article.summary)];
  const body = splitIntoWords(article.body.replace(/\]\([^)]*\)/g, ''));
  return {
    article,
    title,
    keywordPhrases,
    headline,
    allWords: [...new Set([...headline, ...body])],
  };
}

const SEARCH_INDEX = ARTICLES.map(indexArticle);

function countMatches(words, terms) {
  return terms.filter((term) =>
    words.some((word) => (term.length < MIN_PREFIX_LENGTH ? word === term : word.startsWith(term))),
  ).length;
}

/** Returns 0 for the best kind of match, and -1 when a term is missing from the article. */
function getMatchRank({ title, keywordPhrases, headline, allWords }, terms) {
  const hasEveryTerm = (words) => countMatches(words, terms) === terms.length;
  return [[title], keywordPhrases, [headline], [allWords]].findIndex((wordLists) =>
    wordLists.some(hasEveryTerm),
  );
}

/**
 * Returns the articles that contain every term: title matches first, then keywords, then bodies.
 * When there are none, as for a typed sentence, returns those whose title, keywords or summary
 * contain some of the terms.
 */
export function searchArticles(query) {
  const terms = parseTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const results = SEARCH_INDEX.map((entry) => ({
    article: entry.article,
    rank: getMatchRank(entry, terms),
    headlineMatchCount: countMatches(entry.headline, terms),
  }));
  const fullMatches = results.filter(({ rank }) => rank >= 0);
  const matches =
    fullMatches.length > 0
      ? fullMatches
      : results.filter((result) => result.headlineMatchCount > 0);
  return matches
    .sort(
      (first, second) =>
        first.rank - second.rank || second.headlineMatchCount - first.headlineMatchCount,
    )
    .map(({ article }) => article);
}

function listTopicArticles(topic) {
  return ARTICLES.filter((article) => topic === 'all' || article.topic === topic);
}

/** `role` and `topic` may be `all`. A `query` searches every topic. */
export function listArticles({ query, role, topic }) {
  const articles = query.trim() === '' ? listTopicArticles(topic) : searchArticles(query);
  return articles.filter(({ audience }) => role === 'all' || [role, 'both'].includes(audience));
}
