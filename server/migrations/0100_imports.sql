CREATE TABLE imports (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    file_name text NOT NULL,
    -- SHA-256. The file itself is not stored.
    file_hash bytea NOT NULL,
    imported_count integer NOT NULL,
    report jsonb NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),

    PRIMARY KEY (owner_id, id)
);

ALTER TABLE imports ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_imports ON imports USING (owner_id = (SELECT request_user_id()));
GRANT SELECT, INSERT, DELETE ON imports TO exergo_request;

ALTER TABLE pieces
    ADD COLUMN import_id uuid,
    ADD FOREIGN KEY (owner_id, import_id) REFERENCES imports ON DELETE SET NULL (import_id);
CREATE INDEX ON pieces (owner_id, import_id) WHERE import_id IS NOT NULL;
