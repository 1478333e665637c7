export const CREATE_SPOTS = `
  CREATE TABLE spots (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    radiusM INTEGER NOT NULL,
    tariff TEXT NOT NULL,
    currency TEXT NOT NULL,
    graceMin INTEGER NOT NULL,
    minStayMin INTEGER NOT NULL,
    walkDurationMin INTEGER NOT NULL,
    maxStayMin INTEGER,
    wifiSsid TEXT,
    btDeviceId TEXT,
    btDeviceName TEXT,
    paymentApp TEXT,
    notes TEXT,
    isDetectionEnabled INTEGER NOT NULL,
    isAutoEndEnabled INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    lastUsedAt INTEGER NOT NULL
  );
  CREATE INDEX spotsByPosition ON spots (lat, lng);
  CREATE INDEX spotsByLastUse ON spots (lastUsedAt);
`;
