import { setClock } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import { getRingAppearance, getRingText, getScheduledTimes } from '../helpers/screenQueries';
import { pressButton } from '../helpers/userActions';

let app;
beforeEach(async () => {
  app = await renderApp({ installedAt: '15:10', now: '15:30' });
  await pressButton('Pause');
  await pressButton('1 hour');
});

it('turns the ring grey and shows the end time', () => {
  expect(getRingText('Paused until 16:30')).toBeOnTheScreen();
  expect(getRingAppearance()).toEqual({ color: '#5C6873' });
});

it('schedules the reminders that follow the pause', async () => {
  expect((await getScheduledTimes(app)).slice(0, 2)).toEqual(['17:00', '17:30']);
});

it('plays no alert during the pause', async () => {
  await setClock('15:41');
  expect(app.audio.playChime).not.toHaveBeenCalled();
});

it('survives a restart', async () => {
  await app.restartApp();
  expect(getRingText('Paused until 16:30')).toBeOnTheScreen();
});

it('restarts the countdown when it ends', async () => {
  await setClock('16:31');
  expect(getRingText('Due at 17:00')).toBeOnTheScreen();
});

it.each(['Resume', 'Lift done'])(
  'restarts the countdown and the reminders on "%s"',
  async (buttonName) => {
    await setClock('15:45');
    await pressButton(buttonName);
    expect(getRingText('Due at 16:15')).toBeOnTheScreen();
    expect((await getScheduledTimes(app))[0]).toBe('16:15');
  },
);

describe('after a lift has ended the pause', () => {
  beforeEach(() => pressButton('Lift done'));

  it('restores the pause on Undo', async () => {
    await pressButton('Undo');
    expect((await getScheduledTimes(app))[0]).toBe('17:00');
  });

  it('does not restore the pause when the lift is deleted later', async () => {
    await pressButton(/Last lift/);
    await pressButton('Delete lift');
    await pressButton('Delete');
    expect((await getScheduledTimes(app))[0]).toBe('15:40');
  });
});
