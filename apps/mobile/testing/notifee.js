// Notifee's native half, so that its own JavaScript, with every check of its arguments, runs in the tests.
const pending = new Map();
const settings = { authorizationStatus: 1, android: { alarm: 1 } };
const cancel = async (ids) => ids.forEach((id) => pending.delete(id));

module.exports = {
  pending,
  settings,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => settings,
  requestPermission: jest.fn(async () => settings),
  createChannel: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async (shown, trigger) => void pending.set(shown.id, { ...shown, trigger })),
  getTriggerNotificationIds: async () => [...pending.keys()],
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
};
