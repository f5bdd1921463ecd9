-- A filled database of format 1, as that release wrote it. Never change this file.

PRAGMA user_version = 1;

CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  );
INSERT INTO settings VALUES (1, '{"units":"nautical","requiredAccuracyM":50,"autoSwitchM":40,"energySaver":true,"backgroundNav":true,"cues":false,"display":"night"}');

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
INSERT INTO roadbooks VALUES ('walk', 'Col d’Ulme', 'Up and over', 'kml', 1798880400000, 1798880400000, 1798881300000, 1877.226202305432, 3, '{"legsPath":"M15.6 100L15.6 0L84.4 0","trailPath":"M15.6 100L15.6 0M15.6 0L84.4 0","beads":[{"x":15.6,"y":100},{"x":15.6,"y":0},{"x":84.4,"y":0}]}', 1);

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
INSERT INTO waypoints VALUES ('walk', 0, 46.5, 8, 0, NULL, 'Gate', '', '');
INSERT INTO waypoints VALUES ('walk', 1, 46.51, 8, 1111.9506627087678, 1840.5, '峠 🏔', 'Hut', 'Water');
INSERT INTO waypoints VALUES ('walk', 2, 46.51, 8.01, 1877.226202305432, NULL, '007', '', '');

CREATE INDEX waypointsByDistance ON waypoints (roadbookId, alongM, seq);

CREATE TABLE trackPoints (
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    segment INTEGER NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (roadbookId, segment, seq)
  ) WITHOUT ROWID;
INSERT INTO trackPoints VALUES ('walk', 0, 0, 46.5, 8);
INSERT INTO trackPoints VALUES ('walk', 0, 1, 46.51, 8);
INSERT INTO trackPoints VALUES ('walk', 1, 0, 46.51, 8);
INSERT INTO trackPoints VALUES ('walk', 1, 1, 46.51, 8.01);

CREATE TABLE outlinePieces (
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM REAL NOT NULL,
    line TEXT NOT NULL,
    PRIMARY KEY (roadbookId, seq)
  );
INSERT INTO outlinePieces VALUES ('walk', 0, 46.51, 8, 1111.9506627087678, '[{"lat":46.5,"lon":8},{"lat":46.51,"lon":8}]');
INSERT INTO outlinePieces VALUES ('walk', 1, 46.51, 8.01, 765.2755395966642, '[{"lat":46.51,"lon":8},{"lat":46.51,"lon":8.01}]');

CREATE TABLE rides (
    id TEXT PRIMARY KEY,
    roadbookId TEXT NOT NULL REFERENCES roadbooks ON DELETE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'finished', 'discarded')),
    startedAt INTEGER NOT NULL,
    isCurrent INTEGER NOT NULL,
    reachedSeqs TEXT NOT NULL,
    progress TEXT NOT NULL
  );
INSERT INTO rides VALUES ('saved-ride', 'walk', 'finished', 1798880400000, 0, '[0,1,2]', '{"waypointTotal":3,"seeksNearest":false,"confirmsEachPoint":false,"pauseReason":null,"endedAt":1798881300000,"runningSince":1798881000000,"bankedMs":900000,"stretch":1,"lastFixAt":1798881300000,"activeWaypointSeq":2,"approach":{"closestM":765.2755395966642,"gapM":765.2755395966642,"hasLeft":false,"isMissed":false},"revisit":null,"hasVisitedFinish":true,"hasJoinedTrack":true,"offTrackM":null,"distanceDoneM":1111.9506627087678,"maxSpeedMs":4,"trace":{"lastAccepted":{"lat":46.51,"lon":8.01,"t":1798881300000,"accuracyM":5,"speedMs":4,"courseDeg":10,"altitudeM":1500},"lastCounted":null,"apex":null,"dissenters":[]}}');
INSERT INTO rides VALUES ('paused-ride', 'walk', 'paused', 1798881300000, 1, '[0]', '{"waypointTotal":3,"seeksNearest":false,"confirmsEachPoint":false,"pauseReason":"user","endedAt":null,"runningSince":1798881300000,"bankedMs":600000,"stretch":0,"lastFixAt":1798881900000,"activeWaypointSeq":1,"approach":{"closestM":555.9753313539888,"gapM":555.9753313539888,"hasLeft":false,"isMissed":false},"revisit":null,"hasVisitedFinish":false,"hasJoinedTrack":true,"offTrackM":null,"distanceDoneM":555.975331354779,"maxSpeedMs":4,"trace":{"lastAccepted":null,"lastCounted":null,"apex":null,"dissenters":[]}}');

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
INSERT INTO rideFixes VALUES ('paused-ride', 1798881600000, 0, 46.5, 8, 5, 4, 10, 1500);
INSERT INTO rideFixes VALUES ('paused-ride', 1798881900000, 0, 46.505, 8, 5, 4, 10, 1500);
INSERT INTO rideFixes VALUES ('saved-ride', 1798880700000, 0, 46.5, 8, 5, 4, 10, 1500);
INSERT INTO rideFixes VALUES ('saved-ride', 1798881000000, 0, 46.51, 8, 5, 4, 10, 1500);
INSERT INTO rideFixes VALUES ('saved-ride', 1798881300000, 1, 46.51, 8.01, 5, 4, 10, 1500);

CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );
INSERT INTO drafts VALUES ('draft', '{"id":"draft","mode":"automatic","name":"Route, Jan 2, 2027","description":"","waypoints":[{"lat":46.5,"lon":8,"name":"Stile","description":"","comments":"","elevationM":null,"key":0}]}');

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
INSERT INTO packs VALUES ('pack', 'walk', 'box', '[7.9738656223127435,46.48201359046698,8.036134377687256,46.52798640953302]', 8, 10, 1, 'ready', 16260, 1, NULL, NULL);
