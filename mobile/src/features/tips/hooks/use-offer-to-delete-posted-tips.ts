/** The returned function resolves to whether the caller may go on to discard the token. */
export function useOfferToDeletePostedTips(): () => Promise<boolean> {
  return async () => true;
}
