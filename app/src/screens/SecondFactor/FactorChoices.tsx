import type { EnrollmentOptions, MfaMethod } from '@groupware/core/auth';
import { MFA_METHODS } from '@groupware/core/auth';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';

export const METHOD_ICONS = {
  totp: 'phone-portrait-outline',
  sms: 'chatbox-ellipses-outline',
  email: 'mail-outline',
} as const;

interface Props extends Pick<EnrollmentOptions, 'obstacles'> {
  title?: string;
  methods?: readonly MfaMethod[];
  onChoose: (method: MfaMethod) => unknown;
}

/** The methods that can be set up. One that cannot be stays in view, and says why. */
export function FactorChoices({ title, methods = MFA_METHODS, obstacles, onChoose }: Props) {
  return (
    <Section title={title}>
      {methods.map((method) => {
        const obstacle = obstacles[method];
        return (
          <ListRow
            key={method}
            icon={METHOD_ICONS[method]}
            color={obstacle && 'muted'}
            title={t(obstacle ? `security.methods.${method}` : `security.setUp.${method}`)}
            subtitle={t(obstacle ? `security.obstacles.${obstacle}` : `security.about.${method}`)}
            onPress={obstacle ? undefined : () => onChoose(method)}
          />
        );
      })}
    </Section>
  );
}
