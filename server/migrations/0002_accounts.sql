CREATE TYPE user_role AS ENUM ('collector', 'seller');
CREATE TYPE language AS ENUM ('es', 'en');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Stored in lower case.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    role user_role NOT NULL DEFAULT 'collector',
    language language NOT NULL,
    watermark_text text NOT NULL DEFAULT '',
    default_currency text NOT NULL,
    -- The last revision given to one of the user's pieces or tombstones. Writers
    -- lock this row first, so revisions commit in ascending order.
    piece_revision bigint NOT NULL DEFAULT 0,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_user ON users USING (id = (SELECT request_user_id()));
GRANT
    SELECT (id, email, display_name, role, language, watermark_text, default_currency,
            piece_revision, created_at),
    UPDATE (display_name, language, watermark_text, default_currency, piece_revision)
ON users TO exergo_request;

-- exergo_request has no privilege on the tables below.

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE access_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (session_id);

CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    -- A hash, so that no email or client address is stored.
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
