import type { MessageExcerpt } from '@groupware/core/chat';
import { excerpt } from '@groupware/core/text';
import { t } from '../../i18n';
import type { Unsent } from './outbox';

const TITLE_LENGTH = 60;

/** A message in one line. */
export const describe = ({ deleted, text }: Pick<MessageExcerpt, 'deleted' | 'text'>) =>
  deleted ? t('chat.deleted') : text || t('chat.attachment');

export const describeUnsent = ({ text, poll }: Unsent) =>
  text || (poll?.question ?? t('chat.attachment'));

export const asTitle = (line: string) => excerpt(line, TITLE_LENGTH);
