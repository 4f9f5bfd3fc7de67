import { deliverReminder } from '../../src/state/slices/alertThunks';
import { backgroundEntered } from '../../src/state/slices/appSlice';
import { installFakeClock, launchHarness } from '../helpers/storeHarness';

installFakeClock();

it.each([
  [{ sound: true, vibrate: true }, 1, 1],
  [{ sound: true, vibrate: false }, 1, 0],
  [{ sound: false, vibrate: true }, 0, 1],
  [{ sound: false, vibrate: false }, 0, 0],
])('with %j plays %d chimes and %d vibrations', async (settings, chimeCount, vibrationCount) => {
  const app = await launchHarness({ settings });
  const playChime = jest.spyOn(app.audio, 'playChime');
  const playAlert = jest.spyOn(app.haptics, 'playAlert');
  await app.runAction(deliverReminder());
  expect(playChime).toHaveBeenCalledTimes(chimeCount);
  expect(playAlert).toHaveBeenCalledTimes(vibrationCount);
});

it('resolves when the chime fails', async () => {
  const app = await launchHarness();
  jest.spyOn(app.audio, 'playChime').mockRejectedValue(new Error('Audio session is in use'));
  await expect(app.runAction(deliverReminder())).resolves.toBeUndefined();
});

it('shows a notification after the app has left the foreground', async () => {
  const app = await launchHarness();
  app.dispatch(backgroundEntered());
  await app.runAction(deliverReminder());
  expect(app.listDeliveredKinds()).toEqual(['immediateLift']);
});
