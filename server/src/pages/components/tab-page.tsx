import type { PropsWithChildren } from 'hono/jsx';
import { Layout } from './layout.js';

const TABS = {
  plan: { label: 'Plan', title: 'Plan & usage' },
  devices: { label: 'Devices', title: 'Devices & CLI' },
  account: { label: 'Account', title: 'Account' },
};

type TabPageProps = PropsWithChildren<{ tab: keyof typeof TABS; isFreePlan: boolean }>;

/** A page of a signed-in user, under the brand and the tabs. The free plan has no devices. */
export function TabPage({ tab, isFreePlan, children }: TabPageProps) {
  const tabs = Object.entries(TABS).filter(([name]) => !isFreePlan || name !== 'devices');
  return (
    <Layout title={TABS[tab].title}>
      <header class="page masthead">
        <div class="row">
          <span class="brand">
            <img src="/assets/logo.svg" alt="" width="32" height="32" />
            Satchel
          </span>
          <form method="post" action="/my/sign-out">
            <button class="button small">Sign out</button>
          </form>
        </div>
        <nav class="tabs" aria-label="Account pages">
          {tabs.map(([name, { label }]) => (
            <a href={`/my/${name}`} aria-current={name === tab ? 'page' : undefined}>
              {label}
            </a>
          ))}
        </nav>
      </header>
      <main class="page">
        <h1>{TABS[tab].title}</h1>
        {children}
      </main>
    </Layout>
  );
}
