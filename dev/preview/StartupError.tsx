import type { ReactElement } from 'react';

export function StartupError({ error }: { error: unknown }): ReactElement {
  return (
    <main className="startup-error">
      <h1>The preview cannot start</h1>
      <p role="alert">{error instanceof Error ? error.message : String(error)}</p>
      <a href="/">Open the default preview</a>
    </main>
  );
}
