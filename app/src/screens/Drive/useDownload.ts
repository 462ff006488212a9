import type { StoredFile } from '@groupware/core/files';
import { downloadFile } from '../../api/files';
import { showToast } from '../../stores/toast';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export const useDownload = () =>
  useAction((file: StoredFile) => {
    showToast(t('files.downloading', { name: file.name }));
    return downloadFile(file);
  });
