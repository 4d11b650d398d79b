import { parseDescription } from './description';

test.each([
  ['plain text keeps its spacing', 'a < b\n\n  c & d', 'a < b\n\n  c & d'],
  ['entities are decoded', 'Caf&eacute; &amp; bar', 'Café & bar'],
  ['block elements become lines', '<p>One\n two</p><p>Three<br>four</p>', 'One two\nThree\nfour'],
  [
    'a table row becomes a line',
    '<table><tr><td>A</td><td>1</td></tr><tr><td>B</td></tr></table>',
    'A 1\nB',
  ],
  ['scripts and styles are dropped', '<style>p{}</style><script>f()</script>Text', 'Text'],
])('%s', (_title, description, expected) => {
  expect(parseDescription(description).trim()).toBe(expected);
});

test('text after a large embedded image is kept', () => {
  expect(parseDescription(`<img src="data:${'A'.repeat(100_000)}">Gate`)).toBe('Gate');
});
