import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { ownFiles } from './access';

export const aboutUpload = defineNotifications<{ kind: 'upload_failed' }>('upload', {
  home: '/drive',
  async describe(scope, rows) {
    const files = byId(await ownFiles(scope).where('id', 'in', refIdsOf(rows)).execute());
    return ({ refId }) => {
      const title = 'An upload failed';
      const file = files.get(refId);
      if (!file) return gone(title);
      const link = file.folderId ? `/drive/${file.folderId}` : '/drive';
      return { title, body: `Resume “${file.name}” in Drive.`, link };
    };
  },
});
