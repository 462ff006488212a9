import type { StoredFile } from '@groupware/core/files';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { failedWith } from '../../api/errors';
import { pagesQuery } from '../../api/files';
import { FileImage } from '../../components/attachments/FileImage';
import { IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column, Row } from '../../components/Layout';
import { ErrorState } from '../../components/States';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { t } from '../../i18n';
import { usePalette } from '../../styles/theme';

/** The server's pictures of a file, a page at a time. */
export function RenderedPages({ file, fallback }: { file: StoredFile; fallback: ReactNode }) {
  const { data, error, refetch } = useQuery(pagesQuery(file.id, 1));
  const [page, setPage] = useState(1);
  const lacksText = useQuery(pagesQuery(file.id, page)).data?.lacksText;
  const [shown, setShown] = useState<{ page: number; failed: boolean }>();
  const marginBottom = useBottomInset();
  const { accent } = usePalette();
  if (failedWith(error, 'no_preview')) return fallback;
  if (error && !data) return <ErrorState error={error} retry={refetch} />;

  const count = data?.count ?? 0;
  const position = t('files.pageOf', { page, count });
  const outcome = shown?.page === page ? shown : undefined;
  return (
    <Column grow padding="md" gap="sm" style={{ marginBottom }}>
      {lacksText && <Callout tone="warning">{t('files.lacksText')}</Callout>}
      <Column grow justify="center">
        {!outcome && <ActivityIndicator color={accent} aria-label={t('common.loading')} />}
        {outcome?.failed && fallback}
        {data && !outcome?.failed && (
          <FileImage
            key={page}
            fileId={file.id}
            page={page}
            label={count > 1 ? position : file.name}
            contentFit="contain"
            onLoad={() => setShown({ page, failed: false })}
            onError={() => setShown({ page, failed: true })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Column>
      {count > 1 && (
        <Row justify="center">
          <IconButton
            icon="chevron-back"
            label={t('files.previousPage')}
            disabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Text variant="label" aria-live="polite">
            {position}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('files.nextPage')}
            disabled={page === count}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
    </Column>
  );
}
