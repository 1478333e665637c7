import { randomUUID } from 'node:crypto';

import type { Storage } from '../../src/repositories/storage';
import { runConcurrently, type ApiClient } from '../support/api-client';
import { describeEachStorage } from '../support/storage-implementations';
import { startApi } from '../support/test-server';

describeEachStorage((createStorage) => {
  let storage: Storage;
  let api: ApiClient;
  let token: string;

  beforeEach(async () => {
    storage = createStorage();
    api = await startApi(storage);
    token = await api.createToken();
  });

  describe('POST /tips/{id}/report', () => {
    it('lists a tip with 2 reports', async () => {
      const tip = await api.createTip(token);

      await api.addReports(tip.id, 2);

      expect(await api.listTips()).toEqual([{ ...tip, reports: 2 }]);
    });

    it('hides a tip with 3 reports', async () => {
      const tip = await api.createTip(token);

      await api.addReports(tip.id, 3);

      expect(await api.listTips()).toEqual([]);
    });

    it('counts 50 concurrent reports from one token once', async () => {
      const tip = await api.createTip(await api.createToken());

      await runConcurrently(50, () => api.reportTip(token, tip.id));

      expect(await api.listTips()).toEqual([{ ...tip, reports: 1 }]);
    });

    it('returns 204 for a repeated report', async () => {
      const tip = await api.createTip(token);
      await api.reportTip(token, tip.id);

      const response = await api.reportTip(token, tip.id);

      expect(response.status).toBe(204);
    });

    it('returns 404 for an unknown tip', async () => {
      const response = await api.reportTip(token, randomUUID());

      expect(response.status).toBe(404);
    });
  });

  describe('DELETE /tips/{id}', () => {
    it('deletes only the given tip', async () => {
      const deletedTip = await api.createTip(token);
      const otherTip = await api.createTip(token);

      await api.deleteTip(token, deletedTip.id).expect(204);

      expect(await api.listTips()).toEqual([otherTip]);
    });

    it('returns 204 for a repeated delete', async () => {
      const tip = await api.createTip(token);
      await api.deleteTip(token, tip.id);

      const response = await api.deleteTip(token, tip.id);

      expect(response.status).toBe(204);
    });

    it('deletes a hidden tip', async () => {
      const tip = await api.createTip(token);
      await api.addReports(tip.id, 3);

      await api.deleteTip(token, tip.id).expect(204);

      expect(await storage.tipRepository.findTip(tip.id)).toBeNull();
    });

    it("returns 403 for another token's tip", async () => {
      const tip = await api.createTip(token);

      const response = await api.deleteTip(await api.createToken(), tip.id);

      expect(response.status).toBe(403);
      expect(await api.listTips()).toEqual([tip]);
    });
  });
});
