import { previewKind } from '@groupware/core/files';
import type { StoredFile } from '@groupware/core/files';
import { useQuery } from '@tanstack/react-query';
import { contentAddress, fileQuery } from '../../api/files';
import { isWithdrawn } from '../../api/queryClient';
import { useFileSource } from '../../components/attachments/FileImage';
import { formatSize } from '../../components/attachments/formatSize';
import { HeaderButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyState, Loaded } from '../../components/States';
import { PdfView } from '../../helpers/PdfView';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { RenderedPages } from './RenderedPages';
import { TextStart } from './TextStart';
import { useDownload } from './useDownload';

export function FileScreen({ route }: ScreenProps<'File'>) {
  const query = useQuery(fileQuery(route.params.id));
  if (query.data && !isWithdrawn(query.error)) return <FilePreview file={query.data} />;
  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function FilePreview({ file }: { file: StoredFile }) {
  const source = useFileSource(contentAddress(file.id));
  const { run, busy } = useDownload();
  const download = { label: t('files.download'), onPress: () => run(file) };
  useHeader({
    title: file.name,
    actions: <HeaderButton {...download} icon="share-outline" disabled={busy} />,
  });

  const noPreview = (
    <EmptyState
      icon="document-outline"
      title={t('files.noPreview')}
      hint={t('files.noPreviewHint', { size: formatSize(file.size) })}
      action={{ ...download, busy }}
    />
  );
  const kind = previewKind(file);
  if (!kind) return noPreview;
  if (kind === 'text') return <TextStart fileId={file.id} fallback={noPreview} />;
  const pages = <RenderedPages file={file} fallback={noPreview} />;
  return kind === 'pdf' ? <PdfView source={source} fallback={pages} /> : pages;
}
