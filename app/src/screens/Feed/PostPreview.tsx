import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { postPreviewQuery } from '../../api/feed';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/States';
import { t } from '../../i18n';
import { Markup, MarkupProvider } from './Markup';

/** How a text will look as a post. Typing on closes it, so it never shows older words. */
export function PostPreview({ body = '' }: { body?: string }) {
  const [previewed, setPreviewed] = useState<string>();
  if (body.trim() === '') return null;
  if (previewed === body) return <Rendered body={body} />;
  return <Button kind="secondary" label={t('feed.preview')} onPress={() => setPreviewed(body)} />;
}

const Rendered = ({ body }: { body: string }) => (
  <Loaded query={useQuery(postPreviewQuery(body))}>
    {({ html }) => (
      <Card>
        <MarkupProvider>
          <Markup html={html} />
        </MarkupProvider>
      </Card>
    )}
  </Loaded>
);
