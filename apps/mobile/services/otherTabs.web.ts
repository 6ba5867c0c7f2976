import type * as phone from "./otherTabs";

export const otherTabsOf: typeof phone.otherTabsOf = (storeName) => {
  const channel = new BroadcastChannel(storeName);
  return {
    announce: () => channel.postMessage(null),
    onAnnounce: (listener) => channel.addEventListener("message", listener),
  };
};
