import { insertNoBreakSpaces } from '../../src/domain/line-breaks';

test.each([
  ['Leave by 6:30 PM', 'Leave by 6:30\u00A0PM'],
  ['Tue, Mar 9', 'Tue, Mar\u00A09'],
  ['18:30 (a guess)', '18:30 (a\u00A0guess)'],
  ['Today · 3 riders', 'Today · 3\u00A0riders'],
  ['Needs a booster seat', 'Needs a booster seat'],
])('joins only the phrases of %p that must not wrap', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
