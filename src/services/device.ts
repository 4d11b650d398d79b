export interface NetworkService {
  /** Reports the current status and each change. Returns the unsubscribe function. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export interface LocaleService {
  /** Returns BCP 47 tags such as `de-CH`, most preferred first. Not reactive. */
  getLanguageTags(): string[];
  /** Returns the separators of the system's region setting. Not reactive. */
  getNumberSeparators(): { decimal: string; grouping: string };
}

export interface ReviewService {
  /** Resolves to false, or rejects, where the system prompt is unavailable. */
  requestReview(): Promise<boolean>;
  openStorePage(): Promise<void>;
}

export interface SystemService {
  copyText(text: string): void;
  openAppSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}
