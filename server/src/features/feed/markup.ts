import { linkifier } from '@groupware/core/links';
import MarkdownIt from 'markdown-it';
import { keepPlainText } from './plainText';

// From nothing, so that only what is listed works: HTML, images and headings stay text.
const markdown = new MarkdownIt('zero', { breaks: true, linkify: true })
  .enable([
    'backticks',
    'blockquote',
    'emphasis',
    'fence',
    'link',
    'linkify',
    'list',
    'newline',
    'strikethrough',
  ])
  .use(keepPlainText);
markdown.validateLink = (address) => /^(https?:\/\/|mailto:)/i.test(address);
markdown.normalizeLinkText = (address) => address;
markdown.linkify = linkifier;

/** A post's body as safe HTML, and as the words that it shows. */
export function readMarkup(body: string) {
  const tokens = markdown.parse(body, {});
  const lines = tokens.map(({ children, content }) =>
    children
      ? children.map((part) => (part.type.endsWith('break') ? '\n' : part.content)).join('')
      : content,
  );
  return {
    html: markdown.renderer.render(tokens, markdown.options, {}),
    plain: lines.filter(Boolean).join('\n'),
  };
}
