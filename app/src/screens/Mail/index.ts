import { MAIL_FOLDERS } from '@groupware/core/mail';
import type { Screens } from '../../routing/screens';
import { ComposeScreen } from './ComposeScreen';
import { MailboxScreen } from './MailboxScreen';
import { MessageScreen } from './MessageScreen';

export { MailTile } from './MailTile';
export { MailBackground } from './readMarks';

declare module '../../routing/screens' {
  interface ScreenParams {
    Mailbox: undefined;
    MailMessage: { id: string };
    /** `id` is the draft to go on with, or the mail to answer or pass on. */
    MailCompose: { mode: 'draft' | 'reply' | 'replyAll' | 'forward'; id: string } | undefined;
  }
}

export const mailScreens: Screens = {
  Mailbox: { component: MailboxScreen, path: 'mail', tabs: MAIL_FOLDERS, title: 'mail.title' },
  MailCompose: { component: ComposeScreen, path: 'mail/compose', title: 'mail.new' },
  MailMessage: { component: MessageScreen, path: 'mail/:id', title: 'mail.title' },
};
