/** Hands URLs to other apps: the dialler, map apps and the browser. */
export interface LinkOpener {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
}
