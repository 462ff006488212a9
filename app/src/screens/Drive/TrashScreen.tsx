import { DRIVE_TRASH_DAYS } from '@groupware/core/files';
import type { TrashedEntry } from '@groupware/core/files';
import { useInfiniteQuery } from '@tanstack/react-query';
import { driveTrashQuery, eraseEntry, restoreEntry } from '../../api/files';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatWhen } from '../../i18n/format';

export function TrashScreen() {
  return (
    <PagedList
      query={useInfiniteQuery(driveTrashQuery)}
      header={
        <Text variant="small" color="muted">
          {t('files.trashHint', { days: DRIVE_TRASH_DAYS })}
        </Text>
      }
      empty={{ icon: 'trash-outline', title: t('files.trashIsEmpty') }}
      renderItem={(entry) => <TrashedRow entry={entry} />}
    />
  );
}

function TrashedRow({ entry }: { entry: TrashedEntry }) {
  const { kind, name, deletedAt } = entry;
  const restore = useAction(restoreEntry, { refreshes: ['drive'], success: t('files.restored') });
  const erase = useAction(eraseEntry, { refreshes: ['drive'] });

  async function askToErase() {
    const agreed = await confirm({
      title: t('files.eraseTitle', { name }),
      message: t('files.eraseMessage'),
      confirmLabel: t('files.erase'),
      destructive: true,
    });
    if (agreed) erase.run(entry);
  }

  return (
    <Card flush>
      <ListRow
        title={name}
        subtitle={t('files.deletedWhen', { when: formatWhen(deletedAt) })}
        leading={<Emblem icon={kind === 'folder' ? 'folder' : 'document'} tone="muted" />}
        action={
          <Row gap="xxs">
            <IconButton
              icon="arrow-undo-outline"
              color="accent"
              label={t('files.restoreNamed', { name })}
              onPress={() => restore.run(entry)}
            />
            <IconButton
              icon="trash-outline"
              label={t('files.eraseNamed', { name })}
              onPress={askToErase}
            />
          </Row>
        }
      />
    </Card>
  );
}
