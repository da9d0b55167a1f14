/** The entries of a device's directory. */
export const DEVICE_LAYOUT = {
  dataDirectory: 'data',
  pickedDirectory: 'picked',
  databaseFile: 'satchel.db',
  keyValueFile: 'key-value.json',
  secretsFile: 'secrets.json',
};
