export interface ContentSource {
  /** Without a trailing slash. */
  baseUrl: string;
  /** Versions compare only within one id: another source may be another city. */
  id: string;
}

/** `null` when the build has no usable base URL. */
export type GetContentSource = () => ContentSource | null;
