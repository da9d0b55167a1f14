import type { PropsWithChildren } from 'hono/jsx';
import { Layout } from '../src/pages/components/layout.js';

export function DevPage(props: PropsWithChildren<{ title: string; description: string }>) {
  return (
    <Layout title={props.title}>
      <main class="page">
        <h1>{props.title}</h1>
        <p class="secondary">{props.description}</p>
        {props.children}
      </main>
    </Layout>
  );
}
