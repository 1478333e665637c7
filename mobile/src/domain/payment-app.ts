export const MAX_PAYMENT_APP_NAME_LENGTH = 40;
export const MAX_PAYMENT_LINK_LENGTH = 500;

export type PaymentApp = {
  name: string;
  /** The link that opens the app, such as `paybyphone://`. */
  scheme: string | null;
  androidPackage: string | null;
  appStoreId: string | null;
};

export type PaymentLinkError = 'malformed' | 'forbidden_scheme' | 'too_long';

/** Schemes that run code, read local data or address arbitrary Android components. */
const FORBIDDEN_SCHEME = /^(javascript|vbscript|file|content|data|blob|intent|android-app)(:|$)/i;
const BARE_SCHEME = /^[a-z][a-z\d+-]*$/i;
const WEB_ADDRESS = /^[a-z\d-]+(\.[a-z\d-]+)+(:\d+)?([/?#]\S*)?$/i;
const URL_WITH_SCHEME = /^([a-z][a-z\d+.-]*)(:\S*)$/i;

/** Accepts a URL, a web address without `https://`, or a scheme without `://`. */
export function parsePaymentLink(text: string): { link: string } | { error: PaymentLinkError } {
  if (text.length > MAX_PAYMENT_LINK_LENGTH) return { error: 'too_long' };
  // URL parsers skip control characters, so they must not hide a forbidden scheme.
  const link = text.replace(/[\p{Cc}\p{Cf}]/gu, '').trim();
  if (FORBIDDEN_SCHEME.test(link)) return { error: 'forbidden_scheme' };
  if (/^https?(:\/*)?$/i.test(link)) return { error: 'malformed' };
  if (BARE_SCHEME.test(link)) return { link: `${link.toLowerCase()}://` };
  if (WEB_ADDRESS.test(link)) return { link: `https://${link}` };

  // Android matches schemes case-sensitively.
  const [, scheme, remainder] = URL_WITH_SCHEME.exec(link) ?? [];
  return scheme ? { link: scheme.toLowerCase() + remainder } : { error: 'malformed' };
}

/** Lists the app's store page, if its ID is known, then a store search for its name. */
export function listStoreUrls(app: PaymentApp, platform: 'ios' | 'android'): string[] {
  const query = encodeURIComponent(app.name);
  const urls =
    platform === 'ios'
      ? [
          app.appStoreId && `https://apps.apple.com/app/id${app.appStoreId}`,
          `itms-apps://search.itunes.apple.com/WebObjects/MZSearch.woa/wa/search?media=software&term=${query}`,
        ]
      : [
          app.androidPackage &&
            `https://play.google.com/store/apps/details?id=${app.androidPackage}`,
          `https://play.google.com/store/search?c=apps&q=${query}`,
        ];
  return urls.filter((url) => url !== null);
}
