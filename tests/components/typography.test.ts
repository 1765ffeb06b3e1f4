import { typography } from '../../src/theme/tokens';

test.each(Object.entries(typography))('%s has room for an accented capital', (_variant, style) => {
  expect(style.lineHeight / style.fontSize).toBeGreaterThan(1.33);
});
