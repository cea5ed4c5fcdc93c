const listeners = new Set();

/** The network of the phone that native tests run on. */
export const device = {
  online: true,

  setOnline(online) {
    device.online = online;
    listeners.forEach((listener) => listener({ isConnected: online }));
  },

  onNetwork(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
