import { ActivityIndicator } from 'react-native';
import { shareBytes } from '../helpers/saveFile';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { currentDay } from '../i18n/format';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  /** The file is called by this and today's date. */
  name: string;
  extension: string;
  mimeType: string;
  /** As bytes, since text would lose the byte-order mark that Excel needs. */
  load: () => Promise<ArrayBuffer>;
}

/** Fetches a file that the server makes, and hands it to the share sheet. */
export function ShareFileRow({ name, extension, mimeType, load, ...row }: Props) {
  const share = useAction(async () =>
    shareBytes(`${name}-${currentDay()}.${extension}`, mimeType, new Uint8Array(await load())),
  );
  return (
    <ListRow
      {...row}
      trailing={share.busy ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
      onPress={share.run}
    />
  );
}
