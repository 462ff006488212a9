import type { Device } from '@groupware/core/auth';
import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api/paged';
import { devicesQuery, endDevice, endOtherDevices } from '../../api/security';
import { Chip } from '../../components/Chips';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { CalendarFeedCard } from './CalendarFeedCard';

const ending = () => ({ refreshes: ['account'] as const, success: t('security.signedOut') });

const confirmEnding = (title: string, message: string) =>
  confirm({ title, message, confirmLabel: t('home.signOut'), destructive: true });

export function DevicesScreen() {
  const query = useInfiniteQuery(devicesQuery);
  const { run, busy } = useAction(endOtherDevices, ending());
  async function askToEndOthers() {
    if (await confirmEnding(t('security.endOthersTitle'), t('security.endOthersMessage'))) run();
  }
  return (
    <PagedList
      query={query}
      header={
        <>
          <CalendarFeedCard />
          {itemsOf(query.data).length > 1 && (
            <Button
              kind="secondary"
              label={t('security.signOutOthers')}
              busy={busy}
              onPress={askToEndOthers}
            />
          )}
        </>
      }
      empty={{ icon: 'phone-portrait-outline' }}
      renderItem={(device) => <DeviceRow {...device} />}
    />
  );
}

/** Two phones of one kind differ only in this, which each also shows on its own row. */
const tagOf = (id: string) => id.slice(-4).toUpperCase();

function DeviceRow({ id, device, address, current, createdAt, lastSeenAt }: Device) {
  const end = useAction(endDevice, ending());
  const name = `${device} (${tagOf(id)})`;
  const details = [
    t('security.lastUsedAt', { when: formatInstant(lastSeenAt) }),
    t('security.signedInAt', { when: formatInstant(createdAt) }),
    address,
  ].join('\n');
  async function askToEnd() {
    if (await confirmEnding(t('security.endDeviceTitle', { device: name }), details)) end.run(id);
  }
  return (
    <Card flush>
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={details}
        trailing={current && <Chip tone="success" label={t('security.thisDevice')} />}
        action={
          !current && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              label={t('security.signOutDevice', { device: name })}
              onPress={askToEnd}
            />
          )
        }
      />
    </Card>
  );
}
