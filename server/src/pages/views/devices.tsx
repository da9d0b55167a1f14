import { parsePhoneNumberWithError } from 'libphonenumber-js';
import type { Device } from '../../devices/schemas.js';
import { EmptyRow } from '../components/empty-row.js';
import { Icon } from '../components/icon.js';
import { NarrowPage } from '../components/narrow-page.js';
import { TabPage } from '../components/tab-page.js';
import { formatDate } from '../format.js';

function formatLabel({ kind, label }: Device): string {
  return kind === 'sms' ? parsePhoneNumberWithError(label).formatInternational() : label;
}

function DeviceRow({ device }: { device: Device }) {
  const isSms = device.kind === 'sms';
  return (
    <li>
      <span class={isSms ? 'tile success' : 'tile'}>
        <Icon name={isSms ? 'sms' : 'terminal'} />
      </span>
      <div class="grow">
        <strong>{formatLabel(device)}</strong>
        <small>
          {device.lastUsedAt ? `Last used ${formatDate(device.lastUsedAt)}` : 'Not used yet'}
        </small>
      </div>
      <a
        class="button small danger"
        href={`/my/devices/${device.id}/revoke`}
        aria-label={`Revoke ${formatLabel(device)}`}
      >
        Revoke
      </a>
    </li>
  );
}

/** Wraps between arguments only, since a browser would also break `--server` after its hyphens. */
function Command({ text }: { text: string }) {
  return (
    <code>{text.split(/( )/).map((part) => (part === ' ' ? part : <span>{part}</span>))}</code>
  );
}

/** `pairingCommand` is set right after a code was generated. */
export function DevicesPage(props: { devices: Device[]; pairingCommand?: string }) {
  const { devices, pairingCommand } = props;
  return (
    <TabPage tab="devices" isFreePlan={false}>
      <form class="card stack" method="post" action="/my/devices">
        <div>
          <h2>Pair the command-line tool</h2>
          <small>
            {pairingCommand
              ? 'Run this in a terminal within 10 minutes. The code works once.'
              : 'Use your plan from a terminal on any computer.'}
          </small>
        </div>
        {pairingCommand && <Command text={pairingCommand} />}
        <button class={pairingCommand ? 'button' : 'button primary'}>
          {pairingCommand ? 'Generate a new code' : 'Generate a pairing code'}
        </button>
      </form>
      <h2 class="section-label">Linked devices</h2>
      <ul class="card list">
        {devices.length === 0 && (
          <EmptyRow
            icon="terminal"
            title="No devices linked yet"
            description="Generate a code to link your first computer."
          />
        )}
        {devices.map((device) => (
          <DeviceRow device={device} />
        ))}
      </ul>
    </TabPage>
  );
}

export function LockedDevicesPage() {
  return (
    <TabPage tab="devices" isFreePlan>
      <div class="card stack empty">
        <span class="tile">
          <Icon name="lock" />
        </span>
        <h2>Needs a paid plan</h2>
        <p class="secondary">Paid plans add the command-line tool and the SMS bridge.</p>
        <a class="button small" href="/my/plan">
          See plans
        </a>
      </div>
    </TabPage>
  );
}

export function RevokeDevicePage({ device }: { device: Device }) {
  const description = (
    <>
      <strong>{formatLabel(device)}</strong> loses access right away. You can link it again later.
    </>
  );
  return (
    <NarrowPage title="Revoke this device?" description={description}>
      <form method="post">
        <button class="button danger">Revoke device</button>
      </form>
      <a class="button" href="/my/devices">
        Cancel
      </a>
    </NarrowPage>
  );
}
