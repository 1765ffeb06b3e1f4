import { applyInviteCodeMask, applyPhoneMask } from '../../src/domain/forms/input-masks';

test.each([
  ['3125', 'US', '(312) 5'],
  ['312.555.0142', 'US', '(312) 555-0142'],
  ['1 312 555 0142', 'US', '1 312 555 0142'],
  ['+44 7911 123456', 'US', '+44 7911 123456'],
  ['612 34 56 78', 'ES', '612 34 56 78'],
])('masks the phone %s in region %s', (text, regionCode, expected) => {
  expect(applyPhoneMask(text, regionCode)).toBe(expected);
});

test.each([
  [' k7mq-4xwp\n', 'K7MQ 4XWP'],
  ['Join us! https://thirdrow.example/join/K7MQ4XWP', 'K7MQ 4XWP'],
  ['Our code is K7MQ4XWP', 'Our code is K7MQ4XWP'],
])('masks the invite text %j', (text, expected) => {
  expect(applyInviteCodeMask(text)).toBe(expected);
});
