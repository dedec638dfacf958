export const CARD_FILE_NAME = 'quebao.png';

export interface SharedCard {
  /** A PNG as a data URI. */
  imageUri: string;
  /** The text with the source link; absent for "Image only". */
  message?: string;
}

export interface CardSharer {
  /** Opens the system share sheet. Cancelling resolves; only a failure rejects. */
  shareCard: (card: SharedCard) => Promise<void>;
}
