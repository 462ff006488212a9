import { addDays } from '@groupware/core/time';
import { workspaceChangesSchema } from '@groupware/core/workspace';
import { changeWorkspace } from '../../api/workspace';
import { Section } from '../../components/Card';
import { DateTimeField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { currentDay, formatDay } from '../../i18n/format';
import { present } from '../../stores/overlays';

const USUAL_WARNING_DAYS = 7;

/** Requires a second factor now, or from a day that everyone is told of. */
export function PolicySection({ peopleWithoutFactor }: { peopleWithoutFactor: number }) {
  const { mfaRequired, mfaRequiredFrom } = useIdentity().workspace;
  const change = useAction(changeWorkspace);

  async function setRequired(required: boolean) {
    const question = { title: t('security.requireTitle'), message: t('security.requireMessage') };
    if (required && !(await confirm({ ...question, confirmLabel: t('security.require') }))) return;
    change.run({ mfaRequired: required });
  }

  return (
    <Section>
      <SwitchRow
        title={t('security.requireFactor')}
        subtitle={t('security.withoutFactor', { count: peopleWithoutFactor })}
        on={mfaRequired}
        onChange={setRequired}
      />
      {!mfaRequired && (
        <ListRow
          title={t('security.requireLater')}
          value={mfaRequiredFrom && formatDay(mfaRequiredFrom)}
          onPress={() => present((close) => <LaterSheet close={close} />)}
        />
      )}
    </Section>
  );
}

function LaterSheet({ close }: { close: () => void }) {
  const announced = useIdentity().workspace.mfaRequiredFrom;
  const form = useServerForm({
    schema: workspaceChangesSchema,
    defaultValues: { mfaRequiredFrom: announced ?? addDays(currentDay(), USUAL_WARNING_DAYS) },
    send: changeWorkspace,
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('security.requireLater')} onClose={close}>
      <DateTimeField
        form={form}
        name="mfaRequiredFrom"
        mode="date"
        label={t('security.firstDay')}
        hint={t('security.requireLaterHint')}
        nullable={announced !== null}
      />
    </FormSheet>
  );
}
