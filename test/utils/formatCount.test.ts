import { formatCount } from '../../src/utils/formatCount';

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [5, '5 days'],
])('formats %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});
