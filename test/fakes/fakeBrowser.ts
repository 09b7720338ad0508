export function createFakeBrowser({ fragmentToken = null } = {}) {
  return {
    consoleUrl: 'https://fairpace.example/console',
    getFragmentToken: () => fragmentToken,
    resetUrl: jest.fn(),
    preventUnload: jest.fn(),
    openPhoneApp: jest.fn(),
    toggleFullScreen: jest.fn().mockResolvedValue(undefined),
    printDocument: jest.fn().mockResolvedValue(undefined),
  };
}
