import { html } from 'hono/html';
import type { PropsWithChildren } from 'hono/jsx';

export function Layout({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <>
      {html`<!doctype html>`}
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>{title} · Satchel</title>
          <link rel="icon" href="/assets/logo.svg" />
          <link rel="stylesheet" href="/assets/styles.css" />
        </head>
        <body>{children}</body>
      </html>
    </>
  );
}
