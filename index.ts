import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { NativeDateTimePicker } from './src/components/common/NativeDateTimePicker';
import { createNativeServices } from './src/services/nativeServices';
import { registerBackgroundResponseTask } from './src/services/reminders/backgroundTask';
import { handleReminderResponse } from './src/state/slices/responseThunks';
import { createAppStore } from './src/state/store';

const services = { ...createNativeServices(), DateTimePicker: NativeDateTimePicker };
const store = createAppStore(services);

registerBackgroundResponseTask((response) => store.dispatch(handleReminderResponse(response)));
registerRootComponent(() => createElement(App, { services, store }));
