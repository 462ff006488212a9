import { useQuery } from '@tanstack/react-query';
import { securityQuery } from '../../api/security';
import { changeWorkspace } from '../../api/workspace';
import { Section } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { ClockWarning } from '../SecondFactor';
import { PolicySection } from './PolicySection';
import { SenderSection } from './SenderSection';

export function SecurityScreen({ navigation: { navigate } }: ScreenProps<'Security'>) {
  const { workspace } = useIdentity();
  const query = useQuery(securityQuery);
  const change = useAction(changeWorkspace);

  return (
    <Page>
      <ClockWarning />
      <Loaded query={query}>
        {({ peopleWithoutFactor, senders }) => (
          <>
            <PolicySection peopleWithoutFactor={peopleWithoutFactor} />
            <Section>
              <SwitchRow
                title={t('security.ownMobile')}
                subtitle={t('security.ownMobileHint')}
                on={workspace.ownMobileEditable}
                onChange={(ownMobileEditable) => change.run({ ownMobileEditable })}
              />
            </Section>
            <Section>
              <ListRow
                icon="people-outline"
                title={t('security.people')}
                subtitle={t('security.peopleHint')}
                onPress={() => navigate('Accounts')}
              />
              <ListRow
                icon="list-outline"
                title={t('security.auditLog')}
                onPress={() => navigate('AuditLog')}
              />
            </Section>
            {senders.map((sender) => (
              <SenderSection key={sender.method} {...sender} />
            ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}
