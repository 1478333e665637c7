import { HouseAdSlot } from '@/adapters/ads/house-ad-slot';

import { addSampleData, setDevice } from './actions';
import type { Scenario, ScenarioAction } from './scenario';
import type { StoreAccount } from '../fakes/fake-billing';

const OPEN_SECTION = ['Settings', { scrollTo: 'Ads' }];
const PURCHASE = [...OPEN_SECTION, 'Remove ads'];

const selectHouseAd: ScenarioAction = ({ ui }) => {
  ui.AdSlot = HouseAdSlot;
};

function setAccount(changes: Partial<StoreAccount>): ScenarioAction {
  return ({ device }) => device.billing.account.setState(changes);
}

const OFFER = { setup: [addSampleData, selectHouseAd], steps: ['History', 'Fivetill without ads'] };
const PENDING = { setup: [setAccount({ outcome: 'pending' })], steps: PURCHASE };

export const PURCHASE_SCENARIOS: Scenario[] = [
  { name: 'ads-placeholder', setup: [addSampleData], steps: ['History'] },
  { name: 'ads-house', setup: OFFER.setup, steps: ['History'] },
  { name: 'ads-offer', ...OFFER },
  { name: 'ads-price', steps: OPEN_SECTION },
  {
    name: 'ads-price-loading',
    setup: [setAccount({ outcome: 'no response' })],
    steps: OPEN_SECTION,
  },
  { name: 'ads-store-unavailable', setup: [setDevice({ isOnline: false })], steps: PURCHASE },
  { name: 'ads-pending', ...PENDING },
  { name: 'ads-canceled', setup: [setAccount({ outcome: 'cancel' })], steps: PURCHASE },
  { name: 'ads-failed', setup: [setAccount({ outcome: 'error' })], steps: PURCHASE },
  { name: 'ads-bought', steps: PURCHASE },
  {
    name: 'ads-restored',
    steps: [...OPEN_SECTION, setAccount({ ownership: 'owned' }), 'Restore purchase'],
  },
  { name: 'ads-nothing-to-restore', steps: [...OPEN_SECTION, 'Restore purchase'] },
  { name: 'small-ads-offer', display: 'small', ...OFFER },
  { name: 'small-ads-pending', display: 'small', ...PENDING },
  { name: 'large-text-ads-offer', display: 'large-text', ...OFFER },
  { name: 'large-text-ads-pending', display: 'large-text', ...PENDING },
];
