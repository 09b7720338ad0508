// These drive the preview's stand-ins. Each setting survives `page.reload()`, which is a cold start.

async function updateDevice(page, changes) {
  await page.waitForFunction(() => 'previewPhone' in window);
  await page.evaluate((state) => void window.previewPhone.deviceStore.setState(state), changes);
}

/** Distances follow at once, and the flight's next fix within 15 s. Null is no GPS signal. */
export function setPosition(page, position, accuracyMeters = 5) {
  return updateDevice(page, { position, accuracyMeters });
}

/** granted, undetermined (a new phone), denied, approximate or services_off. */
export function setLocationAccess(page, locationAccess) {
  return updateDevice(page, { locationAccess });
}

export function setOnline(page, isOnline) {
  return updateDevice(page, { isOnline });
}

export function setAlertsEnabled(page, areAlertsEnabled) {
  return updateDevice(page, { areAlertsEnabled });
}
