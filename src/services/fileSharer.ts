export interface FileSharer {
  /** Offers `text` as a UTF-8 file in the share sheet. Cancelling resolves. */
  shareTextFile(fileName: string, text: string): Promise<void>;
}
