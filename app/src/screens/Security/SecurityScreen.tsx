import { useQuery } from '@tanstack/react-query';
import { securityQuery } from '../../api/auth';
import { changeWorkspace } from '../../api/workspace';
import { Section } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function SecurityScreen() {
  const { workspace } = useIdentity();
  const query = useQuery(securityQuery);
  const change = useAction(changeWorkspace);

  async function setRequired(mfaRequired: boolean) {
    const question = { title: t('security.requireTitle'), message: t('security.requireMessage') };
    if (mfaRequired && !(await confirm({ ...question, confirmLabel: t('security.require') })))
      return;
    change.run({ mfaRequired });
  }

  return (
    <Page>
      <Loaded query={query}>
        {({ peopleWithoutFactor }) => (
          <Section>
            <SwitchRow
              title={t('security.requireFactor')}
              subtitle={t('security.withoutFactor', { count: peopleWithoutFactor })}
              on={workspace.mfaRequired}
              onChange={setRequired}
            />
          </Section>
        )}
      </Loaded>
    </Page>
  );
}
