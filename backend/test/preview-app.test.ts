import { calculateDistanceM, encodeGeohash6, TIP_CATEGORIES } from '@fivetill/contract';

import { serveApp } from './support/test-server';
import { createPreviewTipsApp } from '../../dev/tips-server/create-preview-tips-app';

const PREVIEW_POSITION = { lat: 37.7841, lng: -122.4075 };

it('serves sample tips in every category', async () => {
  const api = await serveApp(createPreviewTipsApp());

  const tips = await api.listTips({ geohash6: encodeGeohash6(PREVIEW_POSITION) });

  expect(new Set(tips.map((tip) => tip.category))).toEqual(new Set(TIP_CATEGORIES));
});

it("serves 8 sample tips 100 to 900 m from the preview's position", async () => {
  const api = await serveApp(createPreviewTipsApp());

  const tips = await api.listTips({ geohash6: encodeGeohash6(PREVIEW_POSITION) });

  const distancesM = tips.map((tip) => calculateDistanceM(PREVIEW_POSITION, tip));
  expect(distancesM.filter((distanceM) => distanceM >= 100 && distanceM <= 900)).toHaveLength(8);
});

it('allows a cross-origin request with Authorization', async () => {
  const api = await serveApp(createPreviewTipsApp());

  const response = await api.http
    .options('/tips')
    .set('Access-Control-Request-Headers', 'authorization');

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
  });
});

it('exposes Retry-After to cross-origin requests', async () => {
  const api = await serveApp(createPreviewTipsApp());

  const response = await api.requestToken();

  expect(response.headers['access-control-expose-headers']).toBe('Retry-After');
});
