import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { PURCHASE_OUTCOMES, type PurchaseOutcome } from '../fakes/billing';
import type { BrowserAdapters } from './createBrowserAdapters';
import type { DeviceSettings } from './deviceSettings';

const SWITCHES = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isMetered', 'Mobile data'],
  ['isMicrophoneGranted', 'Microphone permission'],
] as const;

export interface DevControlsProps {
  adapters: BrowserAdapters;
  settings: StoreApi<DeviceSettings>;
}

/** A panel outside the app that controls the simulated phone. */
export function DevControls({ adapters, settings }: DevControlsProps): ReactElement {
  const state = useStore(settings);
  return (
    <details>
      <summary>Device</summary>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={(event) => settings.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <form action={(form) => adapters.speech.recognizeText(String(form.get('text')))}>
        <input name="text" aria-label="Spoken text" placeholder="Speak into the microphone" />
        <button>Say</button>
      </form>
      <label>
        Purchase result
        <select
          value={state.purchaseOutcome}
          onChange={(event) =>
            settings.setState({ purchaseOutcome: event.target.value as PurchaseOutcome })
          }
        >
          {PURCHASE_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <button onClick={() => adapters.billing.approvePendingPurchases()}>
        Approve pending purchases
      </button>
      <button onClick={() => adapters.lifecycle.emitEvent('memoryWarning')}>
        Send memory warning
      </button>
      <a href={`${adapters.serverUrl}/dev/inbox`} target="_blank" rel="noreferrer">
        Mail inbox
      </a>
    </details>
  );
}
