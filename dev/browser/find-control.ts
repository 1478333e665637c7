import type { Locator, Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** Finds the topmost control whose label is `label`, or starts with it before a comma. */
export function findControl(scope: Page | Locator, label: string): Locator {
  const name = new RegExp(`^${label.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
  return CONTROL_ROLES.map((role) => scope.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator))
    .last();
}
