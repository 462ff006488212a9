import { readAddresses } from '@groupware/core/addresses';
import { ROLES } from '@groupware/core/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { invitesQuery } from '../../api/onboarding';
import { HeaderButton } from '../../components/Button';
import { Section, SectionTitle } from '../../components/Card';
import { ChipsField } from '../../components/form/ChoiceFields';
import { DepartmentField } from '../../components/form/DepartmentField';
import { Submit } from '../../components/form/Submit';
import { EMAIL_INPUT, TextField } from '../../components/form/TextFields';
import { showToast } from '../../stores/toast';
import { PagedList } from '../../components/PagedList';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { useIdentity } from '../../context/session';
import { useHeader } from '../../hooks/useHeader';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { CheckHolidaysRow } from '../Workdays';
import { inviteAfterWarning, inviteFormSchema } from './inviteForm';
import { InviteRow } from './InviteRow';
import { SaveLinksRow } from './SaveLinksRow';

export function InviteUsersScreen({ navigation }: ScreenProps<'InviteUsers'>) {
  const { workspace } = useIdentity();
  const query = useInfiniteQuery(invitesQuery);
  const hasLinks = query.data?.pages.some(({ items }) => items.some(({ link }) => link));
  const isNew = query.data?.pages[0]?.items.length === 0;
  useHeader({
    actions: <HeaderButton icon="checkmark" label={t('common.done')} onPress={navigation.goBack} />,
  });
  return (
    <PagedList
      query={query}
      header={
        <>
          <WorkspaceAddress code={workspace.code} />
          <InviteForm />
          <Section>
            {hasLinks && <SaveLinksRow />}
            {isNew && workspace.country !== null && <CheckHolidaysRow />}
          </Section>
          <SectionTitle>{t('onboarding.invites')}</SectionTitle>
        </>
      }
      empty={{ icon: 'mail-outline', hint: t('onboarding.noInvitesHint') }}
      renderItem={(invite) => <InviteRow {...invite} />}
    />
  );
}

function InviteForm() {
  const form = useServerForm({
    schema: inviteFormSchema,
    defaultValues: { emails: '', role: 'employee', departmentId: null },
    send: ({ emails, ...rest }, key) =>
      inviteAfterWarning({ ...rest, emails: readAddresses(emails) }, key),
    refreshes: ['invites'],
    onSaved(sent, { emails }) {
      if (!sent) return;
      const { items, mailed } = sent;
      if (form.getValues('emails') === emails) form.resetField('emails');
      showToast(t(mailed ? 'onboarding.mailing' : 'onboarding.invited', { count: items.length }));
    },
  });
  const roles = ROLES.map((role) => ({ value: role, label: t(`people.roles.${role}`) }));
  return (
    <>
      <TextField
        form={form}
        name="emails"
        label={t('onboarding.emails')}
        hint={t('onboarding.emailsHint')}
        multiline
        {...EMAIL_INPUT}
      />
      <ChipsField form={form} name="role" label={t('people.role')} options={roles} />
      <DepartmentField form={form} name="departmentId" label={t('people.department')} />
      <Submit form={form} label={t('onboarding.sendInvites')} />
    </>
  );
}
