import { format } from 'node:util';

// @react-navigation/stack uses InteractionManager, and react-native-toast-notifications SafeAreaView.
const LIBRARY_DEPRECATION = /^(InteractionManager|SafeAreaView) has been deprecated/;

const messages = [];

function recordMessage(...parts) {
  const message = format(...parts);
  if (!LIBRARY_DEPRECATION.test(message)) messages.push(message);
}

Object.assign(console, { warn: recordMessage, error: recordMessage });

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
