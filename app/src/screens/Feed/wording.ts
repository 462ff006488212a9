import type { CommunitySummary } from '@groupware/core/feed';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';

export const describeSize = ({ memberCount }: CommunitySummary) =>
  t('feed.memberCount', { count: memberCount, total: formatCount(memberCount) });
