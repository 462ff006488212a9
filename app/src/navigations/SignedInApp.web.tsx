import { useEffect } from 'react';
import type { ComponentType } from 'react';
import { create } from 'zustand';
import { BrandPage } from '../components/BrandPage';
import { Button } from '../components/Button';
import { t } from '../i18n';
import { Starting } from './Starting';

const useDownload = create<{ Stack?: ComponentType; failed: boolean }>(() => ({ failed: false }));

/** Everything behind sign-in is one file, so no screen is missing when the network goes later. */
async function download() {
  useDownload.setState({ failed: false });
  try {
    const { SignedInStack } = await import('./SignedInStack');
    useDownload.setState({ Stack: SignedInStack });
  } catch {
    useDownload.setState({ failed: true });
  }
}

export const prefetchSignedInApp = () => void download();

async function retry() {
  await download();
  if (!useDownload.getState().failed) return;
  // An upgraded server no longer has the file that this page names; its own page names the new one.
  const page = await fetch(location.href, { method: 'HEAD' }).catch(() => null);
  if (page?.ok) location.reload();
}

export function SignedInApp() {
  const { Stack, failed } = useDownload();
  useEffect(prefetchSignedInApp, []);
  if (Stack) return <Stack />;
  if (!failed) return <Starting />;
  return (
    <BrandPage title={t('common.notLoaded')} intro={t('common.notLoadedHint')}>
      <Button label={t('common.retry')} onPress={retry} />
    </BrandPage>
  );
}
