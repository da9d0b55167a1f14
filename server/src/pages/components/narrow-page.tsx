import type { Child, PropsWithChildren } from 'hono/jsx';
import { Layout } from './layout.js';

/** A page with one task, such as signing in or confirming. */
export function NarrowPage(props: PropsWithChildren<{ title: string; description: Child }>) {
  return (
    <Layout title={props.title}>
      <main class="page narrow">
        <img src="/assets/logo.svg" alt="Satchel" width="64" height="64" />
        <h1>{props.title}</h1>
        <p class="secondary">{props.description}</p>
        {props.children}
      </main>
    </Layout>
  );
}
