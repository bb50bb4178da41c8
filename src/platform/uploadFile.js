/** React Native's FormData streams a file from its `uri`; Android requires a `type`. */
export const createUploadFile = ({ uri, name, type }) => ({
  uri,
  name,
  formDataValue: { uri, name, type: type ?? 'application/octet-stream' },
});
