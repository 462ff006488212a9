import { t } from '../i18n';
import { findDraft, removeDraft, saveDraft, withoutFiles } from './drafts';
import { showToast } from './toast';
import { allUploads } from './uploads';

/** Undo brings back all but the draft's unfinished uploads, which are cancelled at once. */
export function discardDraft(id: string) {
  const draft = findDraft(id);
  if (!draft) return;
  const unfinishedIds = allUploads().map((upload) => upload.id);
  const values = withoutFiles(draft.values, unfinishedIds);
  const action = { label: t('common.undo'), onPress: () => saveDraft({ ...draft, values }) };
  removeDraft(id);
  showToast(t('unsent.discarded'), { action });
}
