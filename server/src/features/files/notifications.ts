import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { ownFiles, visibleFolder } from './access';

interface News {
  kind: 'upload_failed';
  /** The server had no file for it, so only the device knows its name. */
  neverBegan?: true;
}

export const aboutUpload = defineNotifications<News>('upload', {
  home: '/drive',
  async describe(scope, rows) {
    const files = byId(await ownFiles(scope).where('id', 'in', refIdsOf(rows)).execute());
    return ({ refId, neverBegan }) => {
      const title = 'An upload failed';
      const file = files.get(refId);
      if (!file && neverBegan) {
        return { title, body: 'Resume it in Drive, on the device that has it.', link: '/drive' };
      }
      if (!file) return gone(title);
      const link = file.folderId ? `/drive/${file.folderId}` : '/drive';
      return { title, body: `Resume “${file.name}” in Drive.`, link };
    };
  },
});

export const aboutFolder = defineNotifications<{ kind: 'folder_shared' | 'folder_inherited' }>(
  'folder',
  {
    home: '/drive',
    async describe(scope, rows) {
      const found = await Promise.all(refIdsOf(rows).map((id) => visibleFolder(scope, id)));
      const folders = byId(found.filter((folder) => folder !== undefined));
      return ({ kind, refId, by }) => {
        const title =
          kind === 'folder_shared'
            ? `${by} shared a folder with you`
            : 'A shared folder has passed to you';
        const folder = folders.get(refId);
        return folder ? { title, body: folder.name, link: `/drive/${refId}` } : gone(title);
      };
    },
  },
);
