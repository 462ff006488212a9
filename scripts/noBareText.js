/** @import { TSESTree } from '@typescript-eslint/utils' */
import { ESLintUtils } from '@typescript-eslint/utils';
import ts from 'typescript';

/** The components whose children are text. */
const TEXT_HOLDERS = /Text$|^(Callout|SectionTitle)$/;

const PRINTED = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;

/** @param {ts.Type} type */
function mayPrint(type) {
  const kinds = type.isUnion() ? type.types : [type];
  // A `ReactNode`, known by its `bigint`, is a slot for elements, though its type admits text.
  if (kinds.some(({ flags }) => flags & ts.TypeFlags.BigInt)) return false;
  return kinds.some(({ flags }) => flags & PRINTED);
}

/**
 * A browser shows text that is outside a `Text`, and a phone throws. This lint rule finds it by its
 * type, and so also in `{count && <Row />}`.
 */
export const noBareText = ESLintUtils.RuleCreator.withoutDocs({
  meta: {
    type: 'problem',
    schema: [],
    messages: { bare: 'On a phone, text outside a Text is an error.' },
  },
  defaultOptions: [],
  create(context) {
    const services = ESLintUtils.getParserServices(context);

    /** @param {TSESTree.JSXChild} child */
    function isText(child) {
      if (child.type === 'JSXText') return /\S/.test(child.value) || !child.value.includes('\n');
      if (child.type !== 'JSXExpressionContainer') return false;
      return mayPrint(services.getTypeAtLocation(child.expression));
    }

    /** @param {TSESTree.JSXElement | TSESTree.JSXFragment} parent */
    function check(parent) {
      const holder = [...context.sourceCode.getAncestors(parent), parent].findLast(
        (node) => node.type === 'JSXElement',
      );
      const name = holder ? context.sourceCode.getText(holder.openingElement.name) : '';
      if (TEXT_HOLDERS.test(name)) return;
      for (const node of parent.children.filter(isText))
        context.report({ node, messageId: 'bare' });
    }

    return { JSXElement: check, JSXFragment: check };
  },
});
