export const CREATE_DETECTION_STATE = `
  CREATE TABLE detectionState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    value TEXT NOT NULL
  );
  CREATE INDEX spotsBySsid ON spots (wifiSsid) WHERE wifiSsid IS NOT NULL;
  CREATE INDEX spotsByDevice ON spots (btDeviceId, lastUsedAt) WHERE btDeviceId IS NOT NULL;
`;
