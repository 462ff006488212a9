import { readAddresses } from '@groupware/core/addresses';
import { newInvitesSchema } from '@groupware/core/onboarding';
import { filledText, isEmail } from '@groupware/core/validation';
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
