CREATE TYPE piece_type AS ENUM ('coin', 'banknote', 'medal');
CREATE TYPE piece_condition AS ENUM ('poor', 'fair', 'good', 'vf', 'xf', 'au', 'unc');
CREATE TYPE ai_status AS ENUM ('none', 'pending', 'done', 'failed');

CREATE TABLE pieces (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL,

    type piece_type NOT NULL,
    denomination text,
    country text,
    country_code text,
    year integer CHECK (year >= -500),
    condition piece_condition,
    title text,
    year_label text,
    grade_label text,
    mint_mark text,
    catalog_reference text,
    composition text,
    quantity integer NOT NULL DEFAULT 1 CHECK (quantity > 0),

    selling_price numeric(14, 2) CHECK (selling_price >= 0),
    currency text NOT NULL,

    price_paid numeric(14, 2) CHECK (price_paid >= 0),
    notes text,
    acquired_from text,
    acquired_at date,
    storage_location text,
    serial_number text,
    ai_status ai_status NOT NULL DEFAULT 'none',
    analysis_suggestion jsonb,

    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- The newest field timestamp.
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    -- The timestamp of each edited field, by field name.
    field_timestamps jsonb NOT NULL DEFAULT '{}',
    -- The timestamp of every field that is not in field_timestamps.
    initial_timestamp timestamptz(3) NOT NULL DEFAULT now(),

    UNIQUE (owner_id, revision)
);
CREATE INDEX ON pieces (owner_id, created_at, id);

CREATE TABLE piece_tombstones (
    piece_id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL,
    PRIMARY KEY (piece_id, owner_id),
    UNIQUE (owner_id, revision)
);

ALTER TABLE pieces ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_pieces ON pieces USING (owner_id = (SELECT request_user_id()));
GRANT SELECT, INSERT, UPDATE, DELETE ON pieces TO exergo_request;

ALTER TABLE piece_tombstones ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_tombstones ON piece_tombstones USING (owner_id = (SELECT request_user_id()));
GRANT SELECT, INSERT ON piece_tombstones TO exergo_request;

CREATE TABLE installation (
    -- Also written to the storage directory, which pairs it with this database.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Part of every sync cursor. Replaced after a backup is restored.
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
CREATE UNIQUE INDEX installation_single_row ON installation ((true));
INSERT INTO installation DEFAULT VALUES;
GRANT SELECT ON installation TO exergo_request;
