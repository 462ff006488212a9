import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { calendarFeedQuery, endCalendarFeed, makeCalendarFeed } from '../../api/calendarFeed';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { copyText } from '../../components/CopyRow';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { confirm, showMenu } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { present } from '../../stores/overlays';
import { showToast } from '../../stores/toast';

const refreshes = ['account'] as const;

/** A calendar app reads the account as a device does, so it is listed and ended beside them. */
export function CalendarFeedCard() {
  const { data: feed } = useQuery(calendarFeedQuery);
  const make = useAction(makeCalendarFeed, { refreshes, onDone: ({ url }) => showAddress(url) });
  const end = useAction(endCalendarFeed, { refreshes, success: t('security.feed.ended') });
  if (feed === undefined) return null;

  const afterAsking = (label: string, run: () => void) => async () => {
    const question = { title: `${label}?`, message: t('security.feed.stops') };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) run();
  };
  const [replace, stop] = [t('security.feed.replace'), t('security.feed.end')];
  const openMenu = () =>
    showMenu(t('security.feed.title'), [
      { label: replace, icon: 'refresh', run: afterAsking(replace, make.run) },
      { label: stop, icon: 'trash-outline', destructive: true, run: afterAsking(stop, end.run) },
    ]);

  const state = feed?.lastReadAt
    ? t('security.lastUsedAt', { when: formatInstant(feed.lastReadAt) })
    : t('security.feed.unused');
  return (
    <Card flush>
      <ListRow
        icon="calendar-outline"
        title={t(feed ? 'security.feed.title' : 'security.feed.subscribe')}
        subtitle={feed ? state : t('security.feed.hint')}
        onPress={feed ? openMenu : make.run}
      />
    </Card>
  );
}

function showAddress(url: string) {
  const openInCalendar = () =>
    openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showToast(t('security.feed.noApp'), { isError: true }),
    );
  return present((close) => (
    <BottomSheet
      title={t('security.feed.title')}
      onClose={close}
      footer={
        <>
          <Button
            kind="secondary"
            icon="open-outline"
            label={t('security.feed.open')}
            onPress={openInCalendar}
          />
          <Button
            icon="copy-outline"
            label={t('security.feed.copy')}
            onPress={() => copyText(url)}
          />
        </>
      }
    >
      <Text color="muted">{t('security.feed.intro')}</Text>
      <Card>
        <Text testID="calendar-address" variant="small" selectable>
          {url}
        </Text>
      </Card>
    </BottomSheet>
  ));
}
