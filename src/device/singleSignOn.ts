export interface SingleSignOnTokens {
  idToken: string;
  /** The unhashed nonce of the authorisation request. */
  rawNonce: string;
}

export interface SingleSignOn {
  /** The provider's id in Firebase Auth, such as `oidc.acme`. */
  providerId: string;
  providerName: string;
  /** Resolves to null when the user cancels. */
  authorize(): Promise<SingleSignOnTokens | null>;
}
