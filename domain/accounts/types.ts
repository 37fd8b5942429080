/** A user as Firebase Auth knows them, across all of their organisations. */
export interface Account {
  userId: string;
  /** Null when an identity provider did not share it. */
  email: string | null;
  isEmailVerified: boolean;
  hasPassword: boolean;
}
