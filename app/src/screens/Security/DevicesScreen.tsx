import type { Device } from '@groupware/core/auth';
import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api/paged';
import { devicesQuery, endDevice, endOtherDevices } from '../../api/security';
import { Chip } from '../../components/Chips';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';

const ending = () => ({ refreshes: ['account'] as const, success: t('security.signedOut') });

export function DevicesScreen() {
  const query = useInfiniteQuery(devicesQuery);
  const { run, busy } = useAction(endOtherDevices, ending());
  return (
    <PagedList
      query={query}
      header={
        itemsOf(query.data).length > 1 && (
          <Button kind="secondary" label={t('security.signOutOthers')} busy={busy} onPress={run} />
        )
      }
      empty={{ icon: 'phone-portrait-outline' }}
      renderItem={(device) => <DeviceRow {...device} />}
    />
  );
}

function DeviceRow({ id, device, address, current, lastSeenAt }: Device) {
  const end = useAction(endDevice, ending());
  const label = t('security.signOutDevice', { device });
  return (
    <Card flush>
      <ListRow
        icon="phone-portrait-outline"
        title={device}
        subtitle={`${formatInstant(lastSeenAt)} · ${address}`}
        trailing={current && <Chip tone="success" label={t('security.thisDevice')} />}
        action={
          !current && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              label={label}
              onPress={() => end.run(id)}
            />
          )
        }
      />
    </Card>
  );
}
