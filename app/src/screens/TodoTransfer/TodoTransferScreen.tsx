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

export function TodoTransferScreen({ navigation }: ScreenProps<'TodoTransfer'>) {
  const { file, ...steps } = useImport(importTodos, ({ added }) => {
    showToast(t('todoTransfer.added', { count: added }));
    if (navigation.isFocused()) navigation.popTo('Todos');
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
          title={t('todoTransfer.importTitle')}
          hint={t('todoTransfer.importHint')}
          action={{ label: t('imports.choose'), onPress: steps.choose.run }}
        />
      </Card>
      <ExportSection />
    </Page>
  );
}
