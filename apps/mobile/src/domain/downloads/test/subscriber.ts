import { Phone } from '@/test/phone';
import { packUnderWay } from '../overview';
import { wholePack } from '../packs';
import { statusOf } from '../stock';

/** Publishes whatever `edit` does to the manifest, and lets the phone hear of it. */
export async function publish(phone, edit) {
  edit(phone.manifest);
  phone.manifest.version += 1;
  await phone.app.catalog.refresh();
  await phone.settle();
}

/** A phone with Premium, on a catalog in which everything has a picture of its own. */
export async function subscriber(children = [{}]) {
  const phone = await Phone.withFamily(children, { chapterSec: 30 });
  await publish(phone, (manifest) => {
    const storyIds = ['milk', 'well'];
    manifest.collections = [
      { id: 'two', title: 'Two Nights', summary: '', storyIds, isSeries: true },
    ];
    for (const story of manifest.stories) story.coverPath = `${story.id}.svg`;
    for (const item of [...manifest.duas, ...manifest.soundscapes, ...manifest.collections])
      item.picturePath = `${item.id}.svg`;
  });
  await phone.set({ subscription: 'yearly' });
  return phone;
}

export function packEverything(phone) {
  phone.app.downloads.addPack(wholePack(phone.app.library.getState()));
  return phone.settle();
}

/** Keeps back the replies that match, until the function that it returns is called. */
export function holdBack(phone, pattern) {
  let open = null;
  const opened = new Promise((resolve) => {
    open = resolve;
  });
  phone.host = async (url, init) => {
    if (pattern.test(url)) await opened;
    return phone.healthyHost(url, init);
  };
  return () => {
    open();
    return phone.settle();
  };
}

export const stockOf = ({ app }) => app.downloads.stock.getState();
export const packStatus = (phone) => packUnderWay(stockOf(phone))?.status;
export const states = (phone) =>
  phone.manifest.chapters.flatMap((chapter) => statusOf(stockOf(phone), chapter) ?? []);
export const filesOn = ({ files }, pattern = /./) =>
  [...files.downloads.data.keys(), ...files.cache.data.keys()]
    .filter((name) => pattern.test(name))
    .sort();
