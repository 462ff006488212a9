import { isClosed } from '@groupware/core/chat';
import type { Poll } from '@groupware/core/chat';
import { SECOND } from '@groupware/core/time';
import { useSyncExternalStore } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { showError } from '../../stores/toast';
import { toggleOption, useOptionsWithMyVote } from './pendingVotes';
import { useMemberNames } from './useMemberNames';
import { listNames } from './wording';

function everySecond(check: () => void) {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

const useIsClosed = (poll: Poll) =>
  useSyncExternalStore(everySecond, () => isClosed(poll, Date.now()));

export function PollCard({ poll }: { poll: Poll }) {
  const { multi, closesAt } = poll;
  const myId = useIdentity().user.id;
  const options = useOptionsWithMyVote(poll, myId);
  const closed = useIsClosed(poll);
  const voterIds = options.flatMap(({ votes }) => votes);
  const voters = new Set(voterIds).size;
  const named = useMemberNames(poll.roomId, voterIds);

  const rule = t(multi ? 'chat.chooseAny' : 'chat.chooseOne');
  const deadline = closesAt && t('chat.closesAt', { when: formatInstant(closesAt) });
  return (
    <Column gap="xs">
      <Text variant="strong">{poll.question}</Text>
      <Text variant="caption" color="muted">
        {closed
          ? t('chat.pollClosed')
          : [rule, t('chat.notSecret'), deadline].filter(Boolean).join(' · ')}
      </Text>
      {options.map(({ id, label, votes }) => {
        const checked = votes.includes(myId);
        const count = t('chat.votes', { count: votes.length });
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={`${label}, ${count}`}
            aria-checked={checked}
            disabled={closed}
            onPress={() => toggleOption(poll, id, myId).catch(showError)}
          >
            <Column gap="xs">
              <Row>
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={checked ? 'accent' : 'outline'}
                />
                <Text grow>{label}</Text>
                <Text variant="caption" color="muted">
                  {count}
                </Text>
              </Row>
              <ProgressBar label={label} fraction={votes.length / (voters || 1)} />
              {votes.length > 0 && (
                <Text variant="caption" color="muted">
                  {listNames(votes.map(named))}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}
