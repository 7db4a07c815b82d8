import { markup, renderHtmlDocument } from '../../src/pdf/html.js';

function renderBody(body) {
  return /<body>(.*)<\/body>/s.exec(renderHtmlDocument({ styles: '', body }))[1];
}

test('an interpolated value is escaped', () => {
  expect(renderBody(markup`<p>${'<b>&"'}</p>`)).toBe('<p>&lt;b&gt;&amp;&quot;</p>');
});

test('nested markup is not escaped twice', () => {
  expect(renderBody(markup`<ul>${['a&b'].map((text) => markup`<li>${text}</li>`)}</ul>`)).toBe(
    '<ul><li>a&amp;b</li></ul>',
  );
});

test('zero is rendered, and an absent value is not', () => {
  expect(renderBody(markup`${0}${null}${undefined}${false}`)).toBe('0');
});
