import type { FormField, Todo } from '@groupware/core/todos';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { assigneeName, describeValue } from '../wording';

interface Props {
  current: Todo;
  fields: FormField[];
  onTakeTheirs: () => void;
}

/** Shows what someone else saved, above the user's own draft. */
export const ConflictCard = ({ current, fields, onTakeTheirs }: Props) => (
  <Card>
    <Callout tone="warning">{t('todos.form.conflictHint')}</Callout>
    {fields.map((field) => (
      <Text key={field} selectable>
        {t('todos.form.conflict', {
          field: t(`todos.fields.${field}`),
          value:
            field === 'assigneeId' ? assigneeName(current) : describeValue(field, current[field]),
        })}
      </Text>
    ))}
    <Button kind="secondary" label={t('todos.form.takeTheirs')} onPress={onTakeTheirs} />
  </Card>
);
