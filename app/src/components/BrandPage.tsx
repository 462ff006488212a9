import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { brandPalette } from '../styles/palettes';
import { PaletteOverride } from '../styles/theme';
import { Column } from './Layout';
import { Page } from './Page';
import { Text } from './Text';

const FORM_WIDTH = 420;

interface Props extends PropsWithChildren {
  title: string;
  intro?: string;
  emblem?: ReactNode;
}

/** A full-indigo screen. The shared controls inside it turn white by themselves. */
export function BrandPage({ title, intro, emblem, children }: Props) {
  return (
    <PaletteOverride value={brandPalette}>
      <SafeAreaView edges={['top']} style={{ flex: 1, backgroundColor: brandPalette.page }}>
        <Page>
          <Column gap="xl" style={{ margin: 'auto', width: '100%', maxWidth: FORM_WIDTH }}>
            <Column gap="sm" align="center">
              {emblem}
              <Text role="heading" variant="display" centered>
                {title}
              </Text>
              {intro !== undefined && (
                <Text color="muted" centered>
                  {intro}
                </Text>
              )}
            </Column>
            {children}
          </Column>
        </Page>
      </SafeAreaView>
    </PaletteOverride>
  );
}
