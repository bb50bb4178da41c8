/** Writes `text` to a file with the platform's `files`, and opens the share sheet. */
export const shareTextFile = async (
  files,
  { fileName, text, mimeType, title },
) => {
  const path = await files.writeTextFile({ fileName, text });
  await files.shareFile({ path, mimeType, title });
};
