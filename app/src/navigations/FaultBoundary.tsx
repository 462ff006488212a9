import { Component } from 'react';
import type { PropsWithChildren } from 'react';
import { Page } from '../components/Page';
import { EmptyState } from '../components/States';
import { t } from '../i18n';

/** Shows a message in place of a screen that throws while it is drawn, and leaves the rest running. */
export class FaultBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Fault retry={() => this.setState({ failed: false })} />;
  }
}

function Fault({ retry }: { retry: () => void }) {
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.screenFault')}
        action={{ kind: 'secondary', label: t('common.retry'), onPress: retry }}
      />
    </Page>
  );
}
