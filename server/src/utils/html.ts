/** Markup that is safe to embed. */
export class Html {
  constructor(readonly markup: string) {}
}

type Interpolation = string | Html | Html[] | undefined;

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(item => item.markup).join('');
  return (value ?? '').replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, for element content and quoted attributes. */
export function renderHtml(template: TemplateStringsArray, ...values: Interpolation[]): Html {
  return new Html(String.raw({ raw: template }, ...values.map(renderInterpolation)));
}
