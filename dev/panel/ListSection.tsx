import type { ReactElement, ReactNode } from 'react';

interface ListSectionProps {
  title: string;
  emptyMessage: string;
  error: Error | null;
  /** `<li>` elements, or undefined while loading. */
  children: ReactNode[] | undefined;
}

export function ListSection({ title, emptyMessage, error, children }: ListSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {error && <p role="alert">{error.message}</p>}
      {children?.length === 0 ? <p className="hint">{emptyMessage}</p> : <ul>{children}</ul>}
    </section>
  );
}
