import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failedWith } from '../../api/errors';
import { textPreviewQuery } from '../../api/files';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

/** The start of a text file, in the phone's own fonts. */
export function TextStart({ fileId, fallback }: { fileId: string; fallback: ReactNode }) {
  const query = useQuery(textPreviewQuery(fileId));
  if (failedWith(query.error, 'no_preview')) return fallback;
  return (
    <Page>
      <Loaded query={query}>
        {({ text, isCut }) => (
          <>
            {isCut && <Callout>{t('files.textIsCut')}</Callout>}
            <Text selectable>{text || t('files.textIsEmpty')}</Text>
          </>
        )}
      </Loaded>
    </Page>
  );
}
