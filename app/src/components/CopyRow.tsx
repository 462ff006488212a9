import { setStringAsync } from 'expo-clipboard';
import { t } from '../i18n';
import { IconButton } from './Button';
import { ListRow } from './ListRow';
import { showToast } from '../stores/toast';

export async function copyText(text: string) {
  await setStringAsync(text);
  showToast(t('common.copied'));
}

export function CopyRow({ label, value }: { label: string; value: string }) {
  const copy = t('common.copy', { name: label.toLowerCase() });
  return (
    <ListRow
      title={value}
      subtitle={label}
      action={<IconButton icon="copy-outline" label={copy} onPress={() => copyText(value)} />}
    />
  );
}
