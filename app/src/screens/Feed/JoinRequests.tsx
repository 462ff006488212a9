import type { JoinDecision } from '@groupware/core/feed';
import { useInfiniteQuery } from '@tanstack/react-query';
import { decideRequest, membersQuery } from '../../api/feed';
import { itemsOf } from '../../api/paged';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** The oldest few. Each answer makes room for the next. */
const REQUESTS_SHOWN = '10';

const ANSWERS = [
  { decision: 'rejected', label: 'feed.decline', icon: 'close-circle-outline', color: 'danger' },
  { decision: 'approved', label: 'feed.approve', icon: 'checkmark-circle', color: 'success' },
] as const;

export function JoinRequests({ communityId }: { communityId: string }) {
  const { data } = useInfiniteQuery(
    membersQuery(communityId, { state: 'pending', limit: REQUESTS_SHOWN }),
  );
  const answer = useAction(
    ({ userId, decision }: { userId: string; name: string; decision: JoinDecision }, key) =>
      decideRequest(communityId, userId, decision, key),
    {
      refreshes: ['communities'],
      success: ({ name, decision }) => t(`feed.decided.${decision}`, { name }),
    },
  );
  return (
    <Section title={t('feed.requests')}>
      {itemsOf(data).map(({ id, name, position }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={position}
          leading={<Avatar name={name} size={32} />}
          action={
            <Row gap="xxs">
              {ANSWERS.map(({ decision, label, ...look }) => (
                <IconButton
                  {...look}
                  key={decision}
                  label={t(label, { name })}
                  disabled={answer.sending?.userId === id}
                  onPress={() => answer.run({ userId: id, name, decision })}
                />
              ))}
            </Row>
          }
        />
      ))}
    </Section>
  );
}
