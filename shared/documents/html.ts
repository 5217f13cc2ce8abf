/** Markup that is safe to print. Only the `html` template makes it. */
class Markup {
  constructor(private readonly source: string) {}

  toString() {
    return this.source;
  }
}

export type { Markup };

/** False, null and undefined print nothing, so that a part can be conditional. */
export type Content =
  Markup | string | false | null | undefined | readonly Content[];

const SPECIAL = /[&<>"']/g;

function write(content: Content): string {
  if (typeof content === 'string') {
    return content.replace(SPECIAL, mark => `&#${mark.charCodeAt(0)};`);
  }
  if (content instanceof Markup) {
    return content.toString();
  }
  return content ? content.map(write).join('') : '';
}

/** Escapes every string set into it. It takes no numbers: those go through a `Format`. */
export const html = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(
    parts.map((part, index) => part + write(contents[index])).join(''),
  );
