export interface ExternalApps {
  /** Rejects when no installed app handles url. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Presents the system share sheet. */
  shareText(text: string): Promise<void>;
}
