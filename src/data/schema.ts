/** One script a format version. A released script never changes: add another after it. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );

  CREATE TABLE roadbooks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    sourceFormat TEXT NOT NULL CHECK (sourceFormat IN ('gpx', 'kml', 'created')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    lastUsedAt INTEGER,
    totalDistanceM REAL NOT NULL,
    waypointCount INTEGER NOT NULL CHECK (waypointCount > 0),
    sketch TEXT NOT NULL,
    routeVersion INTEGER NOT NULL
  );

  CREATE TABLE waypoints (
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    alongM REAL NOT NULL,
    elevationM REAL,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    comments TEXT NOT NULL,
    PRIMARY KEY (roadbookId, seq)
  );
  CREATE INDEX waypointsByDistance ON waypoints (roadbookId, alongM, seq);

  CREATE TABLE trackPoints (
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    segment INTEGER NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (roadbookId, segment, seq)
  ) WITHOUT ROWID;

  CREATE TABLE outlinePieces (
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM REAL NOT NULL,
    line TEXT NOT NULL,
    PRIMARY KEY (roadbookId, seq)
  );

  CREATE TABLE rides (
    id TEXT PRIMARY KEY,
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished', 'discarded')),
    startedAt INTEGER NOT NULL,
    isCurrent INTEGER NOT NULL,
    reachedSeqs TEXT NOT NULL,
    progress TEXT NOT NULL
  );
  CREATE INDEX ridesByRoadbook ON rides (roadbookId, startedAt);
  CREATE UNIQUE INDEX oneCurrentRide ON rides (isCurrent) WHERE isCurrent = 1;

  CREATE TABLE rideFixes (
    rideId TEXT NOT NULL REFERENCES rides ON DELETE CASCADE,
    t INTEGER NOT NULL,
    stretch INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMs REAL,
    courseDeg REAL,
    altitudeM REAL,
    PRIMARY KEY (rideId, t)
  ) WITHOUT ROWID;

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE TABLE packs (
    id TEXT PRIMARY KEY,
    roadbookId TEXT NOT NULL UNIQUE REFERENCES roadbooks ON DELETE CASCADE,
    shape TEXT NOT NULL CHECK (shape IN ('box', 'corridor')),
    bbox TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    routeVersion INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'ready', 'failed')),
    bytes INTEGER NOT NULL,
    progress REAL NOT NULL,
    failure TEXT,
    retryAt INTEGER
  );
  `,
];
