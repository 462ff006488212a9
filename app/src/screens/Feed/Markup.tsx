import {
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
} from '@native-html/render';
import type { MixedStyleRecord } from '@native-html/render';
import { useMemo } from 'react';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { openWebLink } from '../../components/LinkedText';
import type { Palette } from '../../styles/palettes';
import { usePalette } from '../../styles/theme';
import { radius, space, typography } from '../../styles/tokens';

/** The server never sends these. Whatever server it is, a post must not load anything. */
const NEVER_DRAWN = ['img'];
const LIST = { markerBoxStyle: { paddingRight: space.xs } };
const RENDERERS = {
  ul: LIST,
  ol: LIST,
  a: { onPress: (_: unknown, url: string) => void openWebLink(url) },
};

function looks(colors: Palette) {
  const block = { marginTop: space.xs, marginBottom: space.xs };
  const tagsStyles: MixedStyleRecord = {
    p: block,
    ul: block,
    ol: block,
    a: { color: colors.accent, textDecorationColor: colors.accent },
    code: { backgroundColor: colors.mutedFill, fontSize: typography.small.fontSize },
    pre: {
      ...block,
      padding: space.sm,
      borderRadius: radius.control,
      backgroundColor: colors.mutedFill,
    },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: space.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.outline,
      color: colors.muted,
    },
  };
  return { tagsStyles, baseStyle: { ...typography.body, color: colors.text } };
}

/** One engine for all the posts below it: building one is the slow part. */
export function MarkupProvider({ children }: PropsWithChildren) {
  const colors = usePalette();
  const styles = useMemo(() => looks(colors), [colors]);
  return (
    <TRenderEngineProvider {...styles} ignoredDomTags={NEVER_DRAWN}>
      <RenderHTMLConfigProvider renderersProps={RENDERERS} enableExperimentalBRCollapsing>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

export function Markup({ html }: { html: string }) {
  const source = useMemo(() => ({ html }), [html]);
  return <RenderHTMLSource source={source} contentWidth={useWindowDimensions().width} />;
}
