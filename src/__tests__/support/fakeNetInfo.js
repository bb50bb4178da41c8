const listeners = new Set();
let isConnected = true;

export const setIsConnected = value => {
  isConnected = value;
  listeners.forEach(listener => listener({ isConnected }));
};

export default {
  configure: () => {},
  addEventListener: listener => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
