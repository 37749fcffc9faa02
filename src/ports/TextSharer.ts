export interface TextSharer {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
