/** Markup that is known to be safe. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

/** Tamil's font is named because Linux would otherwise pick Grantha, which has few of its letters. */
export const PAGE_FONTS = 'Roboto, Noto Sans, Noto Sans Tamil, Helvetica Neue, Arial, sans-serif';

type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every text put into it, so users' text can only ever be text. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(contents[index])).join('') };
}
