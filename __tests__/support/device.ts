const listeners = new Set();

/** The network of the phone that native tests run on. */
export const device = {
  online: true,
  /** The next request to a URL with this ending reaches the backend, but gets no response. */
  dropResponseOf: null,

  setOnline(online) {
    device.online = online;
    listeners.forEach((listener) => listener({ isConnected: online }));
  },

  onNetwork(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
