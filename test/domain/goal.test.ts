import { calculateDefaultDailyGoal, calculateGoalPercent } from '../../src/domain/goal';
import { createSettings } from '../helpers/domainFixtures';

it.each([
  [{ intervalMin: 45 }, 20],
  [{ intervalMin: 120 }, 7],
  [{ intervalMin: 10, quietEnabled: false }, 144],
  [{ quietStart: '09:00', quietEnd: '17:00' }, 32],
  [{ quietStart: '07:10' }, 1],
])('calculateDefaultDailyGoal for %j is %d', (fields, expectedGoal) => {
  expect(calculateDefaultDailyGoal(createSettings(fields))).toBe(expectedGoal);
});

it.each([
  [0, 30, 0],
  [1, 30, 3],
  [2, 30, 7],
  [1, 200, 1],
  [29, 200, 15],
  [30, 30, 100],
  [45, 30, 100],
])('calculateGoalPercent for %d of %d is %d', (liftCount, dailyGoal, expectedPercent) => {
  expect(calculateGoalPercent(liftCount, dailyGoal)).toBe(expectedPercent);
});
