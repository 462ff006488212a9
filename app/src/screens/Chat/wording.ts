import type { MessageExcerpt } from '@groupware/core/chat';
import type { PersonRef } from '@groupware/core/people';
import { excerpt } from '@groupware/core/text';
import { t } from '../../i18n';
import type { Unsent } from './outbox';

const TITLE_LENGTH = 60;
const NAMES_SHOWN = 3;

/** A message in one line. */
export const describe = ({ deleted, text }: Pick<MessageExcerpt, 'deleted' | 'text'>) =>
  deleted ? t('chat.deleted') : text || t('chat.attachment');

export const describeUnsent = ({ text, poll }: Unsent) =>
  text || (poll?.question ?? t('chat.attachment'));

export const asTitle = (line: string) => excerpt(line, TITLE_LENGTH);

export function listNames(people: PersonRef[]) {
  const names = people
    .slice(0, NAMES_SHOWN)
    .map(({ name }) => name)
    .join(', ');
  const count = people.length - NAMES_SHOWN;
  return count > 0 ? t('chat.andMore', { names, count }) : names;
}
