/** Dismissing the share sheet is not an error. */
export interface Sharing {
  shareFile(file: {uri: string; name: string; contentType: string}): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Lets the user save a copy outside the app. Resolves to false when the user cancels. */
  saveFile(file: {uri: string; name: string; contentType: string}): Promise<boolean>;
  copyText(text: string): void;
}
