import { readAddresses } from '@groupware/core/addresses';
import { newInvitesSchema } from '@groupware/core/onboarding';
import type { NewInvites } from '@groupware/core/onboarding';
import { filledText, isEmail } from '@groupware/core/validation';
import { failedWith } from '../../api/errors';
import { createInvites } from '../../api/onboarding';
import { confirm } from '../../components/overlays/prompts';
import { t } from '../../i18n';

/** The server's rules, with the addresses as one piece of typed text. */
export const inviteFormSchema = newInvitesSchema.omit(['emails']).shape({
  emails: filledText(20_000)
    .required()
    .test((typed, context) => {
      const text = readAddresses(typed).find((address) => !isEmail(address));
      return !text || context.createError({ message: () => t('onboarding.notAnEmail', { text }) });
    }),
});

/** Asks before it replaces a link that still works, and gives nothing if the answer is no. */
export async function inviteAfterWarning(details: NewInvites, idempotencyKey: string) {
  try {
    return await createInvites({ ...details, keepPending: true }, idempotencyKey);
  } catch (error) {
    if (!failedWith(error, 'invite_pending')) throw error;
    const question = { title: t('onboarding.againTitle'), confirmLabel: t('onboarding.again') };
    if (!(await confirm({ ...question, message: error.message }))) return undefined;
    return createInvites(details, idempotencyKey);
  }
}
