import { render, screen } from '@testing-library/react-native';
import { ARTICLES } from '../../src/content/guidance/index.js';
import { ArticleBody } from '../../src/screens/tools/guidance/ArticleBody.js';
import { flushUpdates } from '../support/renderApp.js';

function listStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

describe.each(ARTICLES)('article $id', ({ body }) => {
  beforeEach(async () => {
    render(<ArticleBody markdown={body} onLinkPress={() => {}} />);
    await flushUpdates();
  });

  // Such a string is an error on a phone, but the browser preview shows it.
  test('renders no string outside a Text component', () => {
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  });

  test('shows no Markdown syntax', () => {
    expect(screen.queryAllByText(/\*\*|##|\]\(/)).toHaveLength(0);
  });
});
