import { useConnection } from '../api/connection';
import { t } from '../i18n';
import { Section } from './Card';
import { CopyRow } from './CopyRow';

/** The two things that signing in on another device takes. */
export function WorkspaceAddress({ code }: { code: string }) {
  const serverUrl = useConnection((connection) => connection.serverUrl);
  return (
    <Section title={t('onboarding.howToSignIn')}>
      <CopyRow label={t('signIn.workspaceCode')} value={code} />
      <CopyRow label={t('signIn.server')} value={serverUrl} />
    </Section>
  );
}
