import { MAX_BODY_LENGTH } from '@groupware/core/mail';
import { toInstant } from '@groupware/core/time';
import { containsWords } from '../../platform/database';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import { ownMail } from './reading';

const OUTSIDE_THE_TRASH = ['inbox', 'sent', 'draft'] as const;

export const searchableMail: Searchable = {
  ranges(scope, search) {
    const mail = ownMail(scope).clearSelect().select(['mailId as id', 'updatedAt as at']);
    return OUTSIDE_THE_TRASH.map((folder) =>
      rangeOf(mail.where('folder', '=', folder), {
        by: ['updatedAt', 'mailId'],
        isChronological: true,
        matches: containsWords('searchText', search),
        longestText: MAX_BODY_LENGTH,
      }),
    );
  },

  async describe(scope, ids) {
    const mail = await ownMail(scope).where('mailId', 'in', ids).execute();
    return mail.map(({ id, subject, body, updatedAt }) => ({
      id,
      title: subject || '(No subject)',
      text: body,
      link: `/mail/${id}`,
      when: toInstant(updatedAt),
    }));
  },
};
