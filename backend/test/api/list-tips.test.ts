import {
  calculateCellCenter,
  calculateDistanceM,
  encodeGeohash6,
  type Tip,
} from '@fivetill/contract';

import { buildTip } from '../support/builders';
import { describeEachStorage } from '../support/storage-implementations';
import { startApi } from '../support/test-server';

const METERS_PER_DEGREE = 111_319.5;
/** The cell's half-diagonal is 505 m. */
const CENTER = calculateCellCenter('u09tun');

function buildTipAtOffset(northM: number, eastM = 0) {
  return buildTip({
    lat: CENTER.lat + northM / METERS_PER_DEGREE,
    lng: CENTER.lng + eastM / METERS_PER_DEGREE / Math.cos((CENTER.lat * Math.PI) / 180),
  });
}

describeEachStorage((createStorage) => {
  async function startApiWithTips(tips: Tip[]) {
    const storage = createStorage();
    for (const tip of tips) await storage.tipRepository.insertTip(tip);
    return startApi(storage);
  }

  it('returns an empty JSON array if no tip is in range', async () => {
    const api = await startApiWithTips([]);

    const response = await api.requestTips();

    expect(response).toMatchObject({ status: 200, type: 'application/json', text: '[]' });
  });

  it('orders tips nearest first', async () => {
    const tips = [buildTipAtOffset(900), buildTipAtOffset(-100), buildTipAtOffset(0, 800)];
    const api = await startApiWithTips(tips);

    expect(await api.listTips()).toEqual([tips[1], tips[2], tips[0]]);
  });

  it('limits the range to 1 km plus the half-diagonal', async () => {
    const expectedTip = buildTipAtOffset(1504);
    const api = await startApiWithTips([
      expectedTip,
      buildTipAtOffset(1508),
      buildTipAtOffset(1070, 1070),
    ]);

    expect(await api.listTips()).toEqual([expectedTip]);
  });

  it("includes a tip within 1 km of the cell's corner", async () => {
    const corner = buildTipAtOffset(-305, 401);
    const tip = buildTipAtOffset(-908, 1196);
    const api = await startApiWithTips([tip]);

    const tips = await api.listTips({ geohash6: corner.geohash6 });

    expect(tips.map((listedTip) => calculateDistanceM(corner, listedTip))).toEqual([998]);
  });

  it('returns only the nearest 500 tips', async () => {
    const tips = Array.from({ length: 505 }, (_, index) => buildTipAtOffset(index * 2));
    const api = await startApiWithTips([...tips].reverse());

    expect(await api.listTips()).toEqual(tips.slice(0, 500));
  });

  it('applies the category filter before the result cap', async () => {
    const entranceTip = { ...buildTipAtOffset(1200), category: 'entrance' as const };
    const api = await startApiWithTips([
      ...Array.from({ length: 500 }, () => buildTip()),
      entranceTip,
    ]);

    expect(await api.listTips({ category: 'entrance' })).toEqual([entranceTip]);
  });

  it('treats an empty category as all categories', async () => {
    const api = await startApiWithTips([buildTip(), buildTip({ category: 'entrance' })]);

    expect(await api.listTips({ category: '' })).toHaveLength(2);
  });

  it.each([
    ['the antimeridian', { lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.998 }],
    ['the North Pole', { lat: 89.998, lng: 10 }, { lat: 89.998, lng: -170 }],
  ])('finds a tip across %s', async (_description, position, tipCoordinates) => {
    const tip = buildTip(tipCoordinates);
    const api = await startApiWithTips([tip]);

    expect(await api.listTips({ geohash6: encodeGeohash6(position) })).toEqual([tip]);
  });
});
