/** What the app asked of the operating system since the page loaded, oldest first. */
export const deviceEvents = [];

export const recordDeviceEvent = (type, details) => {
  deviceEvents.push({ type, ...details });
};
