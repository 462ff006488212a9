import type { FileQuery } from '@groupware/core/imports';
import { importTodos } from '../../api/todoTransfer';
import { Card } from '../../components/Card';
import { ImportReview } from '../../components/imports/ImportReview';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/States';
import { useImport } from '../../hooks/useImport';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { showToast } from '../../stores/toast';
import { ExportSection } from './ExportSection';
import { PreviewList } from './PreviewList';

export function TodoTransferScreen({ route, navigation }: ScreenProps<'TodoTransfer'>) {
  const { listId } = route.params ?? {};
  const send = (bytes: ArrayBuffer, query: FileQuery) => importTodos(bytes, { ...query, listId });
  const { file, ...steps } = useImport(send, ({ added }) => {
    showToast(t('todoTransfer.added', { count: added }));
    if (listId) navigation.goBack();
    else if (navigation.isFocused()) navigation.popTo('Todos');
  });
  if (file) {
    return (
      <ImportReview
        file={file}
        {...steps}
        actionOf={({ added }) => (added > 0 ? t('todoTransfer.add', { count: added }) : undefined)}
      >
        {(result) => <PreviewList {...result} />}
      </ImportReview>
    );
  }
  return (
    <Page>
      <Card flush>
        <EmptyState
          icon="download-outline"
          title={t(listId ? 'todoTransfer.listImportTitle' : 'todoTransfer.importTitle')}
          hint={t('todoTransfer.importHint')}
          action={{ label: t('imports.choose'), onPress: steps.choose.run }}
        />
      </Card>
      <ExportSection listId={listId} />
    </Page>
  );
}
