export function createFakeNotifications() {
  return {
    isEnabled: jest.fn(async () => true),
    requestPermission: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    showAlert: jest.fn(async () => undefined),
    scheduleAlert: jest.fn(async () => undefined),
    cancelAlert: jest.fn(async () => undefined),
  };
}
