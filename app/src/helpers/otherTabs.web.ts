import type * as native from './otherTabs';

// One for both ways, since a channel does not hear itself.
const channel = new BroadcastChannel('groupware');

export const tellOtherTabs: typeof native.tellOtherTabs = (topic, news) =>
  channel.postMessage({ topic, news });

export const hearOtherTabs: typeof native.hearOtherTabs = (topic, hear) => {
  function listener({ data }: MessageEvent<{ topic: string; news: Parameters<typeof hear>[0] }>) {
    if (data.topic === topic) hear(data.news);
  }
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
};
