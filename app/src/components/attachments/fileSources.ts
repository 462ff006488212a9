import { pickDocuments, pickPhotos } from '../../helpers/pickFiles';
import type { PickedFile } from '../../helpers/pickFiles';
import { t } from '../../i18n';
import type { MenuItem } from '../overlays/prompts';
import { showError } from '../../stores/toast';

/** Menu entries for each place that files can come from. */
export const fileSources = (onPicked: (files: PickedFile[]) => unknown): MenuItem[] => [
  {
    label: t('files.chooseFile'),
    icon: 'document-outline',
    run: () => pickDocuments({ multiple: true }).then(onPicked, showError),
  },
  {
    label: t('files.choosePhoto'),
    icon: 'image-outline',
    run: () => pickPhotos({ multiple: true }).then(onPicked, showError),
  },
];
