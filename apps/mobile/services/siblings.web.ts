import type * as phone from "./siblings";

export const siblingsOf: typeof phone.siblingsOf = (storeName) => {
  const channel = new BroadcastChannel(storeName);
  return {
    announce: () => channel.postMessage(null),
    onAnnounce: (listener) => channel.addEventListener("message", listener),
  };
};
