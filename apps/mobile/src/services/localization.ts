export interface Localization {
  /** Returns the ISO 639 codes of the device's languages, most preferred first. */
  getLanguageCodes(): string[];
}
