import { createHash } from 'node:crypto';

export function hashToken(token: string): string {
  return calculateSha256(token);
}

/** Differs for each tip, so only the token's holder can link one author's tips. */
export function hashAuthor(token: string, tipId: string): string {
  return calculateSha256(`${token}${tipId}`);
}

/** Differs for each tip and from `hashAuthor`, so reports cannot be linked either. */
export function hashReporter(token: string, tipId: string): string {
  return calculateSha256(`report:${token}${tipId}`);
}

function calculateSha256(input: string): string {
  return createHash('sha256').update(input).digest('hex');
}
