import type { Tip } from '@fivetill/contract';
import supertest from 'supertest';

import { buildNewTip } from './builders';

export class ApiClient {
  readonly http;

  constructor(port: number) {
    this.http = supertest(`http://127.0.0.1:${port}`);
  }

  requestToken(forwardedFor?: string) {
    return this.http
      .post('/auth/anonymous')
      .set(forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {});
  }

  async createToken(): Promise<string> {
    return (await this.requestToken().expect(200)).body.token;
  }

  requestTips(query = {}) {
    return this.http.get('/tips').query({ geohash6: 'u09tun', ...query });
  }

  async listTips(query = {}): Promise<Tip[]> {
    return (await this.requestTips(query).expect(200)).body;
  }

  postTip(token: string, overrides = {}) {
    return this.postBody(token, JSON.stringify(buildNewTip(overrides)));
  }

  postBody(token: string, body: string) {
    return this.http.post('/tips').auth(token, { type: 'bearer' }).type('json').send(body);
  }

  async createTip(token: string, overrides = {}): Promise<Tip> {
    return (await this.postTip(token, overrides).expect(201)).body;
  }

  reportTip(token: string, tipId: string) {
    return this.http.post(`/tips/${tipId}/report`).auth(token, { type: 'bearer' });
  }

  async addReports(tipId: string, reportCount: number) {
    await runConcurrently(reportCount, async () =>
      this.reportTip(await this.createToken(), tipId).expect(204),
    );
  }

  deleteTip(token: string, tipId: string) {
    return this.http.delete(`/tips/${tipId}`).auth(token, { type: 'bearer' });
  }
}

export function runConcurrently<Result>(callCount: number, callback: (index: number) => Result) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}

export function countByStatus(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
