import { html, renderUserText } from './html';

test('escapes interpolated text', () => {
  expect(html`${`A & B <Ltd> "it's"`}`.source).toBe('A &amp; B &lt;Ltd&gt; &quot;it&#39;s&quot;');
});

test('does not escape a nested template again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&amp;</b></p>');
});

test('escapes each element of a nested array', () => {
  expect(html`${['<', ['>']]}`.source).toBe('&lt;&gt;');
});

test('omits false and null but renders zero', () => {
  expect(html`${false}${null}${0}`.source).toBe('0');
});

test('gives user text its own direction and keeps its line breaks', () => {
  expect(renderUserText('بيروت\n12').source).toContain('dir="auto">بيروت\n12<');
});
