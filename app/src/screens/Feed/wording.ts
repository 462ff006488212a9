import type { CommunitySummary } from '@groupware/core/feed';
import { fold } from '@groupware/core/text';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';

export const describeSize = ({ memberCount }: CommunitySummary) =>
  t('feed.memberCount', { count: memberCount, total: formatCount(memberCount) });

export const describeAudience = (community: CommunitySummary) =>
  community.isGeneral ? t('feed.everyone') : describeSize(community);

/** A name, with its audience if another has it too, as 0.1.0 allowed. */
export function distinctName(community: CommunitySummary, all: CommunitySummary[]) {
  const { id, name } = community;
  const hasTwin = all.some((other) => other.id !== id && fold(other.name) === fold(name));
  return hasTwin ? `${name} (${describeAudience(community)})` : name;
}
