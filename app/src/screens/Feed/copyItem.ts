import { copyText } from '../../components/CopyRow';
import type { MenuItem } from '../../components/overlays/prompts';
import { t } from '../../i18n';

export const copyItem = (text: string): MenuItem => ({
  label: t('feed.copyText'),
  icon: 'copy-outline',
  run: () => copyText(text),
});
