import type { LocalFile } from './fileStore';

export interface SharedLink {
  title: string;
  url: string;
}

/** Both functions also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareLink: (link: SharedLink) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
}
