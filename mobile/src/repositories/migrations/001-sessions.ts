export const CREATE_SESSIONS = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('detected', 'active', 'ended', 'discarded')),
    source TEXT NOT NULL,
    -- Not a foreign key: deleting a spot leaves its sessions unchanged.
    spotId TEXT,
    spotName TEXT,
    paymentApp TEXT,
    lat REAL,
    lng REAL,
    tariff TEXT NOT NULL,
    currency TEXT NOT NULL,
    graceMin INTEGER NOT NULL,
    minStayMin INTEGER NOT NULL,
    walkDurationMin INTEGER NOT NULL,
    maxStayMin INTEGER,
    arrivalAt INTEGER NOT NULL,
    confirmedAt INTEGER NOT NULL,
    paidAt INTEGER,
    paidUntilAt INTEGER,
    plannedLeaveAt INTEGER,
    nextAlertAt INTEGER,
    isMuted INTEGER NOT NULL,
    isPaymentPending INTEGER NOT NULL,
    bayNote TEXT,
    note TEXT,
    endedAt INTEGER,
    endReason TEXT,
    estimatedCost INTEGER,
    paidAmount INTEGER,
    needsReview INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX oneActiveSession ON sessions (state) WHERE state = 'active';
  CREATE INDEX sessionsByArrival ON sessions (state, arrivalAt, id);
  CREATE INDEX sessionsBySpot ON sessions (spotId, arrivalAt) WHERE bayNote IS NOT NULL;
  CREATE INDEX sessionsToReview ON sessions (endedAt) WHERE needsReview = 1;

  CREATE TABLE alertLogs (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    firedAt INTEGER NOT NULL,
    boundaryAt INTEGER
  );
  CREATE INDEX alertLogsBySession ON alertLogs (sessionId);
  CREATE INDEX alertLogsByTime ON alertLogs (firedAt);

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
