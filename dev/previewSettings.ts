import type {i18n} from 'i18next';

declare global {
  interface Window {
    /** Lets a screenshot run switch the language without leaving the screen. */
    previewI18n?: i18n;
  }
}

/** The end-to-end tests store their own server's address under this `localStorage` key. */
export const API_BASE_URL_KEY = 'preview.apiBaseUrl';

export const LARGE_TEXT_SCALE = 1.3;

export function setTextScale(target: Document, scale: number) {
  // Only type is sized in rem, so spacing stays as it is, as with a phone's font size setting.
  target.documentElement.style.fontSize = `${scale * 100}%`;
}
