import { render, screen } from '@testing-library/react-native';
import { ARTICLES } from '../../src/content/guidance/index.js';
import { ArticleBody } from '../../src/screens/tools/guidance/ArticleBody.js';

// A string outside a Text component throws on a phone but not in the browser preview.
test.each(ARTICLES)('article $id renders inside Text with no Markdown left', ({ body }) => {
  render(<ArticleBody markdown={body} onLinkPress={() => {}} />, {
    unstable_validateStringsRenderedWithinText: true,
  });

  expect(screen.queryAllByText(/\*\*|##|\]\(/)).toEqual([]);
});
