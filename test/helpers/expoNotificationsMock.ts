// Mocks the native modules of expo-notifications and expo-task-manager after their Kotlin and Swift
// source, so that the libraries' JavaScript runs unchanged.
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';
const IMPORTANCE_NONE = 2;
const FALLBACK_CHANNEL = { sound: 'default', enableVibrate: true };

function createState() {
  return {
    appState: 'background' as 'active' | 'background' | 'terminated',
    permission: 'undetermined',
    promptAnswer: 'granted',
    areNotificationsEnabled: true,
    channelCountAtPrompt: 0,
    channels: new Map(),
    categories: new Map(),
    pendingRequests: new Map(),
    tray: new Map(),
    lastResponse: null,
    taskNames: new Set(),
    runningTaskCount: 0,
  };
}

export const systemState = createState();

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function serializeRequest({ identifier, content: { data, ...content } }) {
  const payload = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { ...content, ...payload } };
}

function getPermissions() {
  const { permission, areNotificationsEnabled } = systemState;
  const granted = permission === 'granted';
  const androidStatus = granted && areNotificationsEnabled ? 'granted' : 'denied';
  return {
    status: IS_ANDROID ? androidStatus : permission,
    granted,
    canAskAgain: permission !== 'denied',
  };
}

function getAlert({ content, trigger }) {
  const contentSound = content.sound === false ? null : (content.sound ?? 'default');
  if (!IS_ANDROID) {
    return {
      sound: contentSound === 'silence.wav' ? null : contentSound,
      vibrates: contentSound !== null,
    };
  }
  if (!contentSound && !content.vibrate) return { sound: null, vibrates: false };
  const channel = systemState.channels.get(trigger?.channelId) ?? FALLBACK_CHANNEL;
  return { sound: channel.sound, vibrates: channel.enableVibrate };
}

function presentRequest(request, isAlertAllowed = true) {
  systemState.tray.set(request.identifier, {
    request,
    body: request.content.body,
    actions: systemState.categories.get(request.content.categoryIdentifier) ?? [],
    alert: isAlertAllowed ? getAlert(request) : { sound: null, vibrates: false },
  });
}

const foregroundRequests = new Map();

function receiveRequest(request) {
  if (systemState.appState !== 'active') return presentRequest(request);
  foregroundRequests.set(request.identifier, request);
  nativeModules.ExpoNotificationsHandlerModule.emit('onHandleNotification', {
    id: request.identifier,
    notification: { request: serializeRequest(request) },
  });
}

function createModule(members = {}) {
  return Object.assign(
    new globalThis.expo.NativeModule(),
    { __expo_module_name__: 'Mock' },
    members,
  );
}

export const nativeModules = {
  ExpoNotificationScheduler: createModule({
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = { identifier, content, trigger };
      if (trigger === null || trigger.type === 'channel') {
        receiveRequest(request);
        return identifier;
      }
      if (IS_ANDROID && trigger.timestamp < Date.now()) return identifier;
      if (!IS_ANDROID && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now()) {
        throw new Error('time interval must be greater than 0');
      }
      systemState.pendingRequests.set(identifier, request);
      return identifier;
    },
    // Neither platform returns requests in scheduling order.
    getAllScheduledNotificationsAsync: async () =>
      [...systemState.pendingRequests.values()].map(serializeRequest).reverse(),
    cancelScheduledNotificationAsync: async (identifier) =>
      systemState.pendingRequests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => systemState.pendingRequests.clear(),
  }),
  ExpoNotificationPresenter: createModule({
    getPresentedNotificationsAsync: async () =>
      getTray().map(({ request }) => ({ request: serializeRequest(request) })),
    dismissNotificationAsync: async (identifier) => systemState.tray.delete(identifier),
    dismissAllNotificationsAsync: async () => systemState.tray.clear(),
  }),
  ExpoNotificationsHandlerModule: createModule({
    async handleNotificationAsync(identifier, behavior) {
      if (!behavior.shouldShowBanner && !behavior.shouldShowList) return;
      presentRequest(foregroundRequests.get(identifier), behavior.shouldPlaySound);
    },
  }),
  ExpoNotificationsEmitter: createModule({
    getLastNotificationResponse: () => systemState.lastResponse,
    clearLastNotificationResponse() {
      systemState.lastResponse = null;
    },
  }),
  ExpoNotificationChannelManager: createModule({
    async setNotificationChannelAsync(channelId, channel) {
      if (systemState.channels.has(channelId)) return;
      systemState.channels.set(channelId, { sound: 'default', enableVibrate: false, ...channel });
    },
    getNotificationChannelAsync: async (channelId) => systemState.channels.get(channelId) ?? null,
  }),
  ExpoNotificationCategoriesModule: createModule({
    setNotificationCategoryAsync: async (categoryId, actions) =>
      systemState.categories.set(categoryId, actions),
  }),
  ExpoNotificationPermissionsModule: createModule({
    getPermissionsAsync: async () => getPermissions(),
    async requestPermissionsAsync() {
      if (systemState.permission === 'undetermined') {
        systemState.channelCountAtPrompt = systemState.channels.size;
        systemState.permission = systemState.promptAnswer;
      }
      return getPermissions();
    },
  }),
  ExpoBackgroundNotificationTasksModule: createModule({
    registerTaskAsync: async (taskName) => systemState.taskNames.add(taskName),
  }),
  ExpoTaskManager: createModule({
    EVENT_NAME: 'TaskManager.executeTask',
    async notifyTaskFinishedAsync() {
      systemState.runningTaskCount -= 1;
    },
  }),
  NotificationsServerRegistrationModule: createModule({
    getRegistrationInfoAsync: async () => null,
  }),
  ExpoBadgeModule: createModule(),
  ExpoNotificationChannelGroupManager: createModule(),
  ExpoPushTokenManager: createModule(),
  ExpoTopicSubscriptionModule: createModule(),
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) => {
  // jest-expo mocks the ExpoGo module, which a native build does not contain.
  if (name === 'ExpoGo') throw new Error(`Cannot find native module '${name}'`);
  return nativeModules[name] ?? requireNativeModule(name);
};

/** A `jest.mock` factory result: the real library, bound to the native modules above. */
export function loadLibrary(packageName) {
  return jest.requireActual(packageName);
}

export function resetSystemState() {
  Object.assign(systemState, createState());
  nativeModules.ExpoNotificationsEmitter.removeAllListeners('onDidReceiveNotificationResponse');
}

export function getTray() {
  return [...systemState.tray.values()];
}

export function getTrayBodies() {
  return getTray().map(({ body }) => body);
}

export function getPendingRequests() {
  return [...systemState.pendingRequests.values()];
}

export function blockChannel(channelName) {
  const channel = [...systemState.channels.values()].find(({ name }) => name === channelName);
  channel.importance = IMPORTANCE_NONE;
}

/** Fires each pending request once. A daily request stays pending. */
export async function firePendingRequests() {
  for (const request of getPendingRequests()) {
    if (request.trigger.type !== 'daily') systemState.pendingRequests.delete(request.identifier);
    receiveRequest(request);
  }
  await flushPromises();
}

async function emitResponse(request, actionIdentifier) {
  const response = { actionIdentifier, notification: { request: serializeRequest(request) } };
  const isAndroidAction = IS_ANDROID && actionIdentifier !== DEFAULT_ACTION_ID;
  if (!isAndroidAction) systemState.tray.delete(request.identifier);

  if (isAndroidAction && systemState.appState !== 'active') {
    for (const taskName of systemState.taskNames) {
      systemState.runningTaskCount += 1;
      nativeModules.ExpoTaskManager.emit('TaskManager.executeTask', {
        data: response,
        error: null,
        executionInfo: { eventId: 'event', taskName },
      });
    }
  }
  systemState.lastResponse = response;
  // After a cold start, the event precedes every JavaScript listener.
  if (systemState.appState !== 'terminated') {
    nativeModules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
  }
  await flushPromises();
}

/** Presses the body of the oldest notification in the tray. */
export function pressNotificationBody() {
  return emitResponse(getTray()[0].request, DEFAULT_ACTION_ID);
}

/** Presses an action of the oldest notification in the tray. */
export function pressNotificationAction(title) {
  const [{ request, actions }] = getTray();
  return emitResponse(request, actions.find(({ buttonTitle }) => buttonTitle === title).identifier);
}
