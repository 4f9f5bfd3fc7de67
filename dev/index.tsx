import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createAppStore } from '../src/state/store';
import { ControlPanel } from './browser/ControlPanel';
import { applyFontScale } from './browser/fontScale';
import { enableLayoutEventsOnMove } from './browser/layoutEvents';
import { PreviewFrame } from './browser/PreviewFrame';
import { createBrowserServices } from './browser/services';
import { getScenario } from './scenarios/scenarios';

const query = new URLSearchParams(location.search);
const scenarioName = query.get('scenario');
const fontScale = Number(query.get('fontScale') ?? 1);

const services = createBrowserServices(
  scenarioName ? getScenario(scenarioName) : undefined,
  fontScale,
);
const store = createAppStore(services);

applyFontScale(fontScale);
enableLayoutEventsOnMove();
Object.assign(window, { devServices: services });

registerRootComponent(() => (
  <PreviewFrame panel={<ControlPanel services={services} store={store} />}>
    <App services={services} store={store} />
  </PreviewFrame>
));
