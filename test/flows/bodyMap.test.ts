import { fireEvent, screen } from '@testing-library/react-native';

import { createAreaHistory } from '../../dev/scenarios/records';
import { getInstant, waitForIdle } from '../helpers/appClock';
import { renderApp } from '../helpers/renderApp';
import {
  getButtonNames,
  getControl,
  getMarkerColor,
  isControlSelected,
} from '../helpers/screenQueries';
import { openTab, pressButton, selectOption } from '../helpers/userActions';

const createArea = (pointId, severity) =>
  createAreaHistory(getInstant('08:00'), { pointId, severity });

async function renderBodyMap(options) {
  await renderApp(options);
  await openTab('Body Map');
}

async function pressFigure(locationX, locationY) {
  const figure = screen.getByTestId('body-figure', { includeHiddenElements: true });
  fireEvent(figure, 'responderRelease', { nativeEvent: { locationX, locationY } });
  await waitForIdle();
}

describe.each([1, 2])('at font scale %d', (fontScale) => {
  beforeEach(() =>
    renderBodyMap({ configureServices: (services) => (services.useFontScale = () => fontScale) }),
  );

  it('opens on the back view with a button for each point', () => {
    expect(getButtonNames(/./)).toEqual([
      'Log check',
      'Back of head',
      'Left shoulder blade',
      'Right shoulder blade',
      'Left elbow',
      'Right elbow',
      'Sacrum',
      'Tailbone',
      'Left sit bone',
      'Right sit bone',
      'Left heel',
      'Right heel',
    ]);
  });

  it('has a button for each point of the front view', async () => {
    await selectOption('Front');
    expect(getButtonNames(/./)).toEqual([
      'Log check',
      'Right hip',
      'Left hip',
      'Right knee',
      'Left knee',
      'Right ankle',
      'Left ankle',
      'Right toes',
      'Left toes',
    ]);
  });
});

it.each([
  ['Back', ['Your left', 'Your right']],
  ['Front', ['Your right', 'Your left']],
])('labels the sides of the %s view', async (view, expectedLabels) => {
  await renderBodyMap();
  await selectOption(view);
  expect(screen.getAllByText(/^Your /).map((text) => text.props.children)).toEqual(expectedLabels);
});

it('opens the nearest point for a tap on the body', async () => {
  await renderBodyMap();
  await pressFigure(190, 55);
  expect(screen.getByRole('heading', { name: 'Back of head' })).toBeOnTheScreen();
});

it('ignores a tap that is far from every point', async () => {
  await renderBodyMap();
  await pressFigure(179, 350);
  expect(screen.queryByText('Log new area')).toBeNull();
});

describe('with several areas on one point', () => {
  beforeEach(() =>
    renderBodyMap({
      areas: [createArea('ischial-left', 'watch'), createArea('ischial-left', 'moderate')],
    }),
  );

  it('colours the marker by the highest severity', () => {
    expect(getMarkerColor('Left sit bone')).toBe('#CC2B2B');
  });

  it('marks the view that has them', () => {
    expect(getControl('radio', 'Back, 2 active areas')).toBeOnTheScreen();
  });

  it('lists them in the point sheet, worst first', async () => {
    await pressButton('Left sit bone');
    expect(getButtonNames(/Since/)).toEqual([
      'Moderate, Since 8 Jan, 1 day',
      'Watch, Since 8 Jan, 1 day',
    ]);
  });
});

it("moves screen-reader focus to the point sheet's title", async () => {
  const app = await renderApp();
  await openTab('Body Map');
  await pressButton('Tailbone');
  expect(app.accessibility.moveFocus.mock.lastCall[0].current.props.role).toBe('heading');
});

it('gives the clinical term in the point sheet', async () => {
  await renderBodyMap();
  await pressButton('Left sit bone');
  expect(screen.getByText('Ischial')).toBeOnTheScreen();
});

it("opens on the view of the badge's area each time", async () => {
  await renderApp({ areas: [createArea('knee-left', 'mild')] });
  await pressButton('Mild · Left knee');
  await selectOption('Back');
  await openTab('Today');
  await pressButton('Mild · Left knee');
  expect(isControlSelected('radio', 'Front')).toBe(true);
});
