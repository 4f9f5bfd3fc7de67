import { createLift } from '../../dev/scenarios/records';
import { backgroundEntered } from '../../src/state/slices/appSlice';
import { enterForeground } from '../../src/state/slices/appThunks';
import { createTicker } from '../../src/state/ticker';
import { getInstant } from '../helpers/domainFixtures';
import { advanceTime, installFakeClock, launchHarness, setTime } from '../helpers/storeHarness';

installFakeClock();

let app;
let tickTimes;
let unsubscribe;
beforeEach(async () => {
  app = await launchHarness({ lifts: [createLift(getInstant('09:30:01.250'))] });
  const ticker = createTicker(app.getStore(), app.clock);
  tickTimes = [];
  unsubscribe = ticker.subscribe(() => tickTimes.push(ticker.getNow()));
});

it('aligns ticks with the due time, before and after it', async () => {
  await advanceTime(3500);
  expect(tickTimes.map((time) => time - getInstant('10:00'))).toEqual([0, 250, 1250, 2250, 3250]);
});

it('does not access storage', async () => {
  app.clearStorageCalls();
  await advanceTime(5000);
  expect([...app.listReadKeys(), ...app.listWrittenKeys()]).toEqual([]);
});

it('runs no timer in the background', () => {
  app.dispatch(backgroundEntered());
  expect(jest.getTimerCount()).toBe(0);
});

it('runs no timer without a subscriber', () => {
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

it('samples the clock on a return to the foreground', async () => {
  app.dispatch(backgroundEntered());
  setTime('14:00');
  await app.runAction(enterForeground());
  expect(tickTimes.at(-1)).toBe(getInstant('14:00'));
});
