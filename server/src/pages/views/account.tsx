import type { Account } from '../../account/schemas.js';
import { Banner } from '../components/banner.js';
import { Field } from '../components/field.js';
import { Icon } from '../components/icon.js';
import { NarrowPage } from '../components/narrow-page.js';
import { TabPage } from '../components/tab-page.js';
import { PLAN_NAMES } from '../format.js';

export function AccountPage({ account }: { account: Account }) {
  return (
    <TabPage tab="account" isFreePlan={account.plan === 'free'}>
      <ul class="card list">
        <li>
          <span class="tile">
            <Icon name="mail" />
          </span>
          <div class="grow">
            <strong>{account.email}</strong>
            <small>{PLAN_NAMES[account.plan]} plan</small>
          </div>
        </li>
      </ul>
      <Banner>Your chats and files are kept on your devices, not in this account.</Banner>
      <h2 class="section-label">Delete account</h2>
      <div class="card stack">
        <p class="secondary">
          Removes your plan, tokens, usage history and linked devices for good.
        </p>
        <a class="button danger" href="/my/account/delete">
          Delete account
        </a>
      </div>
    </TabPage>
  );
}

interface DeleteAccountPageProps {
  account: Account;
  /** The address that was typed and refused. */
  email?: string;
  error?: string;
}

export function DeleteAccountPage({ account, email, error }: DeleteAccountPageProps) {
  const description = (
    <>
      This can’t be undone, and prepaid tokens are lost. To confirm, type{' '}
      <strong>{account.email}</strong>.
    </>
  );
  return (
    <NarrowPage title="Delete your account?" description={description}>
      {account.planExpiresAt && (
        <Banner isError>
          Deleting doesn’t cancel your subscription. Cancel it in the App Store or Google Play
          first.
        </Banner>
      )}
      <form class="stack" method="post">
        <Field
          label="E-mail address"
          name="email"
          type="email"
          autocomplete="off"
          value={email}
          error={error}
        />
        <button class="button danger">Delete my account</button>
      </form>
      <a class="button" href="/my/account">
        Keep my account
      </a>
    </NarrowPage>
  );
}
