import type { SearchHit, SearchKind } from '@groupware/core/search';
import { isDay } from '@groupware/core/time';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import type { Look } from '../../components/Emblem';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatRelativeDay, formatWhen } from '../../i18n/format';
import { useOpenLink } from '../../routing/links';

const LOOKS: Record<SearchKind, Look> = {
  todo: { icon: 'checkmark-circle', tone: 'success' },
  message: { icon: 'chatbubbles', tone: 'accent' },
  mail: { icon: 'mail', tone: 'info' },
  post: { icon: 'newspaper', tone: 'accent' },
  file: { icon: 'document', tone: 'warning' },
  event: { icon: 'calendar', tone: 'danger' },
  person: { icon: 'people', tone: 'muted' },
};

export function HitRow({ hit: { kind, title, excerpt, link, when } }: { hit: SearchHit }) {
  const openLink = useOpenLink();
  const time = when && (isDay(when) ? formatRelativeDay(when) : formatWhen(when));
  const facts = [t(`search.kind.${kind}`), time].filter(Boolean).join(' · ');
  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={`${facts}\n${excerpt}`.trim()}
        leading={<Emblem {...LOOKS[kind]} />}
        onPress={() => openLink(link)}
      />
    </Card>
  );
}
