import { EXPORT_TYPES } from '@groupware/core/todos/transfer';
import { useState } from 'react';
import { exportTodos } from '../../api/todoTransfer';
import { Section } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { ShareFileRow } from '../../components/ShareFileRow';
import { t } from '../../i18n';

const FORMATS = [
  { format: 'csv', icon: 'grid-outline' },
  { format: 'ics', icon: 'calendar-outline' },
] as const;

export function ExportSection({ listId }: { listId?: string }) {
  const [isFull, setIsFull] = useState(false);
  return (
    <Section title={t(listId ? 'todoTransfer.listExportTitle' : 'todoTransfer.exportTitle')}>
      {listId === undefined && (
        <SwitchRow
          title={t('todoTransfer.full')}
          subtitle={t('todoTransfer.fullHint')}
          on={isFull}
          onChange={setIsFull}
        />
      )}
      {FORMATS.map(({ format, icon }) => (
        <ShareFileRow
          key={format}
          icon={icon}
          title={t(`todoTransfer.formats.${format}`)}
          subtitle={t(`todoTransfer.formatHints.${format}`)}
          name="todos"
          extension={format}
          mimeType={EXPORT_TYPES[format]}
          load={() => exportTodos({ format, listId, full: isFull ? 'true' : undefined })}
        />
      ))}
    </Section>
  );
}
