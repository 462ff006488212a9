import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { ExportSection } from './ExportSection';
import { ImportReview } from './ImportReview';
import { useImport } from './useImport';

export function TodoTransferScreen({ navigation }: ScreenProps<'TodoTransfer'>) {
  const { file, ...steps } = useImport(() => navigation.isFocused() && navigation.popTo('Todos'));
  if (file) return <ImportReview file={file} {...steps} />;
  return (
    <Page>
      <Card flush>
        <EmptyState
          icon="download-outline"
          title={t('todoTransfer.importTitle')}
          hint={t('todoTransfer.importHint')}
          action={{ label: t('todoTransfer.choose'), onPress: steps.choose.run }}
        />
      </Card>
      <ExportSection />
    </Page>
  );
}
