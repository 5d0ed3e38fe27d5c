export function createFakeFiles() {
  const files = {
    /** The `{ fileName, base64 }` that the picker returns next. Null stands for cancelling. */
    pickedFile: null,
    sharedFiles: [],
    pickWorkbook: async () => files.pickedFile,
    async shareWorkbook({ fileName, base64 }) {
      files.sharedFiles.push({ fileName, base64 });
    },
    async deleteTemporaryFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}
