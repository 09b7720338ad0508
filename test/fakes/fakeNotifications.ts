export function createFakeNotifications() {
  return {
    requestPermission: jest.fn(async () => undefined),
    showAlert: jest.fn(async () => undefined),
    cancelAlert: jest.fn(async () => undefined),
  };
}
