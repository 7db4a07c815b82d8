// SQLite's LIKE and lower() ignore case only for A to Z, so each typed character becomes a GLOB
// character class of its variants.

// Keeps a pattern far below SQLite's limit of 50,000 bytes.
const MAX_WORD_LENGTH = 200;

const VARIANT_GROUPS = [
  'aàáâãäåāăą',
  'cçćč',
  'dď',
  'eèéêëēėęě',
  'gğ',
  'iìíîïīį',
  'lł',
  'nñńň',
  'oòóôõöøő',
  'rř',
  'sśşšș',
  'tťţț',
  'uùúûüūůűų',
  'wẁẃŵẅ',
  'yỳýŷÿ',
  'zźżž',
  "'‘’",
  '"“”',
];

const GLOB_WILDCARDS = '*?[';

function toCharacterPattern(character) {
  const lowercase = character.toLowerCase();
  const variants = VARIANT_GROUPS.find((group) => group.includes(lowercase)) ?? lowercase;
  const characters = new Set([character, ...variants, ...variants.toUpperCase()]);
  const needsClass = characters.size > 1 || GLOB_WILDCARDS.includes(character);
  return needsClass ? `[${[...characters].join('')}]` : character;
}

function toWordPattern(word) {
  return `*${[...word].slice(0, MAX_WORD_LENGTH).map(toCharacterPattern).join('')}*`;
}

/**
 * Returns the `{ where, parameters }` of rows in which every word of `searchText` occurs in one of
 * `columnNames`, ignoring letter case, common accents and the style of quotation marks.
 */
export function createSearchCondition(columnNames, searchText) {
  const rowText = columnNames.map((name) => `coalesce(${name}, '')`).join(" || ' ' || ");
  const patterns = (searchText.match(/\S+/g) ?? []).map(toWordPattern);
  return {
    where: `NOT EXISTS (SELECT 1 FROM json_each(?) WHERE (${rowText}) NOT GLOB value)`,
    parameters: [JSON.stringify(patterns)],
  };
}
