import type { useSearch } from '../hooks/useSearch';
import { t } from '../i18n';
import { IconButton } from './Button';
import { Input } from './form/Input';

interface Props {
  search: ReturnType<typeof useSearch>;
  label?: string;
  autoFocus?: boolean;
}

export function SearchBox({
  search: { text, setText },
  label = t('common.search'),
  autoFocus,
}: Props) {
  const clear = t('common.clear', { name: t('common.search').toLowerCase() });
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon="search"
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={
        text !== '' && <IconButton icon="close-circle" label={clear} onPress={() => setText('')} />
      }
    />
  );
}
