import { workspaceChangesSchema } from '@groupware/core/workspace';
import { useState } from 'react';
import { changeWorkspace } from '../../api/workspace';
import { NumberField } from '../../components/form/NumberField';
import { RegionFields } from '../../components/form/RegionFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { useIdentity } from '../../context/session';
import { changesFrom } from '../../helpers/formValues';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export function CompanySheet({ close }: { close: (hasNewCountry?: boolean) => void }) {
  const { name, payDay, timeZone, country, currency } = useIdentity().workspace;
  const [opened] = useState({ name, payDay, timeZone, country, currency });
  const form = useServerForm({
    schema: workspaceChangesSchema,
    defaultValues: opened,
    send: (values) => changeWorkspace(changesFrom(opened, values)),
    onSaved: (_, sent) => close(Boolean(sent.country) && sent.country !== opened.country),
  });
  return (
    <FormSheet form={form} title={t('settings.editCompany')} onClose={() => close()}>
      <TextField form={form} name="name" label={t('onboarding.companyName')} />
      <NumberField
        form={form}
        name="payDay"
        label={t('settings.payDay')}
        hint={t('settings.payDayHint')}
      />
      <RegionFields form={form} />
    </FormSheet>
  );
}
