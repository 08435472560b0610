import type { FileSharing } from '../../../src/platform/platform';

/** A download stands in for the share sheet. */
export const fileSharing: FileSharing = {
  shareFile({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  removeFiles: () => Promise.resolve(),
};
