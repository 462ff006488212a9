import type { ExportFormat } from '@groupware/core/todos/transfer';
import { EXPORT_TYPES } from '@groupware/core/todos/transfer';
import { ActivityIndicator } from 'react-native';
import { exportTodos } from '../../api/todoTransfer';
import { Section } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { shareBytes } from '../../helpers/saveFile';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';

export const ExportSection = () => (
  <Section title={t('todoTransfer.exportTitle')}>
    <ExportRow format="csv" icon="grid-outline" />
    <ExportRow format="ics" icon="calendar-outline" />
  </Section>
);

function ExportRow({ format, icon }: { format: ExportFormat; icon: IconName }) {
  const share = useAction(async () =>
    shareBytes(`todos-${currentDay()}.${format}`, EXPORT_TYPES[format], await exportTodos(format)),
  );
  return (
    <ListRow
      icon={icon}
      title={t(`todoTransfer.formats.${format}`)}
      subtitle={t(`todoTransfer.formatHints.${format}`)}
      trailing={share.busy ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
      onPress={() => share.busy || share.run()}
    />
  );
}
